import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./src/App";
import { createPhoneServices } from "./src/services/phone";

const services = createPhoneServices();

registerRootComponent(() => createElement(App, { services }));
