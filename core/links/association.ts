import { z } from "zod";
import { route } from "../route";

export const getAppleAssociation = route({
  method: "GET",
  path: "/.well-known/apple-app-site-association",
  summary: "The iOS app that may open this server's links",
  public: true,
  response: z.object({
    applinks: z.object({
      details: z.array(
        z.object({
          appIDs: z.array(z.string()),
          components: z.array(z.object({ "/": z.string() })),
        }),
      ),
    }),
  }),
});

export const getAndroidAssociation = route({
  method: "GET",
  path: "/.well-known/assetlinks.json",
  summary: "The Android app that may open this server's links",
  public: true,
  response: z.array(
    z.object({
      relation: z.array(z.string()),
      target: z.object({
        namespace: z.string(),
        package_name: z.string(),
        sha256_cert_fingerprints: z.array(z.string()),
      }),
    }),
  ),
});
