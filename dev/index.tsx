import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { App } from "../src/App";
import { preparePage } from "./browser/preparePage";
import { SecondTabNotice } from "./browser/SecondTabNotice";
import { PanelDrawer } from "./panel/PanelDrawer";
import { ShareSheet } from "./panel/ShareSheet";
import { createDevServices } from "./services";
import { AlertHost } from "./standIns/systemUi/Alert";

if (Platform.OS === "web") preparePage();
const services = createDevServices();

function DevApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <PanelDrawer />
      <ShareSheet />
      <AlertHost />
      <SecondTabNotice />
    </>
  );
}

registerRootComponent(DevApp);
