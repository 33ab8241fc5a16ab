import { Fragment, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

/** Starts a screen afresh in a new language, since compiled components keep the dates and amounts that they have formatted. */
export function InLanguage({ children }: PropsWithChildren) {
  const { i18n } = useTranslation();
  return <Fragment key={i18n.language}>{children}</Fragment>;
}
