import type { FastifyInstance } from "fastify";
import appPaths from "@/core/links/appPaths.json";
import {
  getAndroidAssociation,
  getAppleAssociation,
} from "@/core/links/association";
import { Problem } from "@/core/problems";
import type { Context } from "../context";
import { serve } from "../http/serve";

/** iOS and Android hand a link to the phone app only if the link's server names that app. */
export function associationRoutes(app: FastifyInstance, { config }: Context) {
  serve(app, getAppleAssociation, async () => {
    if (!config.iosAppId) throw new Problem("notFound");
    const components = appPaths.map((path) => ({ "/": path }));
    return {
      applinks: { details: [{ appIDs: [config.iosAppId], components }] },
    };
  });

  serve(app, getAndroidAssociation, async () => {
    if (!config.androidFingerprints) throw new Problem("notFound");
    return [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: config.androidPackage,
          sha256_cert_fingerprints: config.androidFingerprints,
        },
      },
    ];
  });
}
