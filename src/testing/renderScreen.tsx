import { randomUUID } from "node:crypto";
import { QueryClientProvider } from "@tanstack/react-query";
import { renderRouter } from "expo-router/testing-library";
import type { ReactElement } from "react";
import { Overlays } from "@/src/components/ui/Overlays";
import "@/src/i18n";
import { api } from "@/src/services/api/client";
import { openSession } from "@/src/services/session/session";
import { useOpenSession } from "@/store/currentSession";

/** Draws an element as the phone would: inside the router, with a session, toasts and dialogs. */
export function renderScreen(element: ReactElement) {
  const session = openSession(randomUUID());
  if (jest.isMockFunction(api)) session.api = api;
  session.queries.setDefaultOptions({
    queries: { retry: false, gcTime: Infinity },
    mutations: { gcTime: Infinity },
  });
  useOpenSession.setState({ session });
  return renderRouter({
    index: () => (
      <QueryClientProvider client={session.queries}>
        {element}
        <Overlays />
      </QueryClientProvider>
    ),
  });
}
