import type { FastifyInstance } from "fastify";
import { MAX_FIELDS } from "@/core/communities/clubFields";
import * as routes from "@/core/communities/fieldRoutes";
import { Problem } from "@/core/problems";
import type { Context } from "../context";
import { serve } from "../http/serve";
import { lockAsAdmin, requireAdmin } from "./access";
import { countValues, eraseAhead, eraseValues, renameAhead } from "./fields";
import { writeHistory } from "./history";
import { fieldsOf, removedFieldsOf } from "./rows";
import { changeSettings, publishSettings } from "./settings";
import { viewCommunity } from "./views";

export function fieldRoutes(app: FastifyInstance, context: Context): void {
  const { db, bus, now } = context;

  serve(app, routes.saveField, async ({ caller: { userId }, params, body }) => {
    const { field, position, renames = [] } = body;
    await renameAhead(context, params.id, userId, field, renames);
    await changeSettings(
      context,
      params.id,
      userId,
      ({ form }) => {
        const at = form.questions.findIndex(({ id }) => id === field.id);
        const questions = form.questions.filter(({ id }) => id !== field.id);
        if (questions.length >= MAX_FIELDS)
          throw new Problem("tooManyFields", { max: MAX_FIELDS });
        questions.splice(position ?? (at < 0 ? MAX_FIELDS : at), 0, field);
        return { form: { questions } };
      },
      new Map([[field.id, renames]]),
    );
    return viewCommunity(db, params.id, userId, now());
  });

  serve(app, routes.removeField, async ({ caller: { userId }, params }) => {
    await changeSettings(context, params.id, userId, ({ form }) => ({
      form: {
        questions: form.questions.filter(({ id }) => id !== params.fieldId),
      },
    }));
    return viewCommunity(db, params.id, userId, now());
  });

  serve(app, routes.listFieldValues, async ({ caller, params }) => {
    const { community } = await requireAdmin(db, params.id, caller.userId);
    return countValues(db, community, params.fieldId);
  });

  serve(app, routes.eraseFieldValues, async ({ caller, params }) => {
    const { id: communityId, fieldId } = params;
    const actorId = caller.userId;
    await eraseAhead(context, communityId, actorId, fieldId);
    await db.transaction().execute(async (trx) => {
      const { community } = await lockAsAdmin(trx, communityId, actorId);
      // Another admin may have brought it back.
      if (fieldsOf(community).some(({ id }) => id === fieldId))
        throw new Problem("fieldNotRemoved");
      const field = removedFieldsOf(community).find(({ id }) => id === fieldId);
      if (!field) return;
      await eraseValues(trx, community, field, now());
      await writeHistory(
        trx,
        {
          communityId,
          actorId,
          action: "erase-field",
          details: { title: field.label },
        },
        now(),
      );
    });
    publishSettings(bus, communityId);
    return viewCommunity(db, communityId, actorId, now());
  });
}
