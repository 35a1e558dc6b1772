import { use, type ReactElement, type ReactNode } from "react";
import { I18nContext } from "react-i18next";
import { useDeferredWhileCovered } from "../hooks/useDeferredWhileCovered";
import { FormatContext, useFormat } from "../hooks/useFormat";

/** Passes a change of language or units to a covered tab after the focused one shows it. */
export function TabLocale({ children }: { children: ReactNode }): ReactElement {
  const translation = useDeferredWhileCovered(use(I18nContext));
  const format = useDeferredWhileCovered(useFormat());
  return (
    <I18nContext value={translation}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nContext>
  );
}
