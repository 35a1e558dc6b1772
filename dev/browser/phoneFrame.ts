import { AppRegistry } from "react-native";
import { ControlPanel } from "../panel/ControlPanel";
import { PANEL_COLORS } from "../panel/colors";

const WIDE_WINDOW = "(min-width: 800px)";
const NOTCHED_PHONE_WINDOW = "(width: 390px) and (height: 844px)";
const FRAME_HEIGHT = "min(844px, 100vh - 40px)";

// The body itself is the phone, so that modals, which attach to it, stay inside.
const FRAME_CSS = `
  /* Enables subpixel glyph positioning, which phones use and Chromium on Linux does not. */
  * { text-rendering: geometricPrecision; }
  aside#stand-ins { display: none; }
  @media ${WIDE_WINDOW}, ${NOTCHED_PHONE_WINDOW} {
    /* react-native-safe-area-context reads the insets from this element's padding. */
    body > div[style*="safe-area-inset-top"] { padding: 47px 0 34px !important; }
    /* The notch and the home indicator. */
    body::before, body::after {
      content: ""; position: fixed; z-index: 10000; left: 50%; translate: -50%; pointer-events: none;
    }
    body::before { top: 0; width: 160px; height: 32px; border-radius: 0 0 20px 20px; background: ${PANEL_COLORS.bezel}; }
    body::after { bottom: 8px; width: 138px; height: 5px; border-radius: 3px; background: gray; }
  }
  @media ${WIDE_WINDOW} {
    html {
      display: flex; justify-content: center; align-items: center; gap: 48px;
      background: ${PANEL_COLORS.page};
    }
    html > body, aside#stand-ins { height: ${FRAME_HEIGHT}; }
    html > body {
      width: 390px; contain: paint; border-radius: 28px;
      box-shadow: 0 0 0 8px ${PANEL_COLORS.bezel}, 0 0 0 9px ${PANEL_COLORS.control};
    }
    aside#stand-ins { display: flex; width: 320px; }
    /* Page coordinates include the frame's offset in the window. */
    [data-testid="tap-guard"][style*="left"] {
      translate: calc((390px + 48px + 320px - 100vw) / 2) calc((${FRAME_HEIGHT} - 100vh) / 2);
    }
    #stand-ins-tab { display: none; }
  }`;

/** In a wide window, shows the app at a phone's size beside the control panel. */
export function mountPhoneFrame(): void {
  const style = document.createElement("style");
  style.textContent = FRAME_CSS;
  document.head.append(style);

  // React Native's window size is read from the visual viewport.
  Object.defineProperties(visualViewport, {
    width: { get: () => document.body.clientWidth },
    height: { get: () => document.body.clientHeight },
    scale: { value: 1 },
  });
  visualViewport?.dispatchEvent(new Event("resize"));

  const aside = document.createElement("aside");
  aside.id = "stand-ins";
  document.documentElement.append(aside);
  AppRegistry.registerComponent("stand-ins", () => ControlPanel);

  // Rendered only once it can be seen, so that its texts never shadow the app's.
  const wide = matchMedia(WIDE_WINDOW);
  function renderPanel(): void {
    AppRegistry.runApplication("stand-ins", { rootTag: aside });
  }
  if (wide.matches) renderPanel();
  else wide.addEventListener("change", renderPanel, { once: true });
}
