import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { renderRouter } from "expo-router/testing-library";
import type { ReactElement } from "react";
import { Overlays } from "@/src/components/ui/Overlays";
import "@/src/i18n";

/** Draws an element as the phone would: inside the router, with queries, toasts and dialogs. */
export function renderScreen(element: ReactElement) {
  const client = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity },
      mutations: { gcTime: Infinity },
    },
  });
  return renderRouter({
    index: () => (
      <QueryClientProvider client={client}>
        {element}
        <Overlays />
      </QueryClientProvider>
    ),
  });
}
