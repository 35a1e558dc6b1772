import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useAppSelector } from "../store/hooks";
import { selectLanguage, selectUnits } from "../store/profile/selectors";
import { LocaleProvider, type Locale } from "./LocaleProvider";

const PreviewContext = createContext<((locale: Locale | null) => void) | null>(
  null,
);

/** Follows the profile, or the choices of an onboarding that is under way. */
export function UserLocale({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const language = useAppSelector(selectLanguage);
  const units = useAppSelector(selectUnits);
  const [preview, setPreview] = useState<Locale | null>(null);
  return (
    <PreviewContext value={setPreview}>
      <LocaleProvider language={language} units={units} {...preview}>
        {children}
      </LocaleProvider>
    </PreviewContext>
  );
}

/** Applies choices that are not saved yet, for as long as the caller is mounted. */
export function useLocalePreview({ language, units }: Locale): void {
  const setPreview = use(PreviewContext);
  useLayoutEffect(() => {
    setPreview?.({ language, units });
    return () => setPreview?.(null);
  }, [setPreview, language, units]);
}
