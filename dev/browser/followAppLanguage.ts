import { i18n } from "../../src/i18n";

/** Sets the page's `lang` whenever `LocaleProvider` creates the instance for a language. */
export function followAppLanguage(): void {
  const cloneInstance = i18n.cloneInstance.bind(i18n);
  i18n.cloneInstance = (options) => {
    if (options?.lng) document.documentElement.lang = options.lng;
    return cloneInstance(options);
  };
}
