import { and, eq, ne } from "drizzle-orm";
import {
  componentKey,
  findByComponent,
  presetOf,
} from "@/core/garage/components";
import type { Rule } from "@/core/garage/reminders";
import { Problem } from "@/core/problems";
import type { RecordInput } from "@/core/records";
import { ruleId, withItemIds } from "@/core/sync/ids";
import type { Database } from "../../client";
import { readRecord, writeRecords, type Write } from "../../records";
import { serviceItems } from "../../schema";

export type RuleInput = Omit<RecordInput<"reminderRule">, "id">;
export type Intervals = Pick<RuleInput, "intervalKm" | "intervalMonths">;
type Service = RecordInput<"service">;

/** A new rule. Another device may have set up the same one, and then only `chosen` counts. */
function newRule(defaults: RuleInput, chosen: Partial<RuleInput>): Write {
  const id = ruleId(defaults.vehicleId, defaults.component);
  const row = { ...defaults, ...chosen, id };
  return { entity: "reminderRule", row, shown: defaults };
}

export const takeSuggestions = (
  taken: { suggested: RuleInput; lastDone: Partial<RuleInput> }[],
  addedOn: string,
) =>
  writeRecords(
    taken.map(({ suggested, lastDone }) =>
      newRule({ ...suggested, addedOn }, lastDone),
    ),
  );

/** How an undated rule is shown depends on when it was saved, so that is stored before any edit. */
export async function storeAsShown(
  tx: Database,
  { id, addedOn, lastDoneDate, lastDoneKm }: Partial<Rule> = {},
): Promise<Write[]> {
  const stored = id && (await readRecord("reminderRule", id, tx));
  if (!stored || stored.addedOn) return [];
  const fields = { addedOn, lastDoneDate, lastDoneKm };
  return [{ entity: "reminderRule", editId: id, fields }];
}

/** A rule's id comes from its component, so renaming one replaces the rule that was `shown`. */
export const saveRule = (rule: RuleInput, today: string, shown?: Rule) =>
  writeRecords(async (tx) => {
    const { vehicleId, component } = rule;
    const id = ruleId(vehicleId, component);
    const edited = shown && (await readRecord("reminderRule", shown.id, tx));
    const addedOn = edited?.addedOn ?? shown?.addedOn ?? today;
    if (id === shown?.id)
      return [
        ...(await storeAsShown(tx, shown)),
        {
          entity: "reminderRule",
          row: { ...rule, id, addedOn },
          shown: { ...shown, component, addedOn: edited?.addedOn },
        },
      ];
    if (await readRecord("reminderRule", id, tx))
      throw new Problem("ruleExists");
    const defaults = { vehicleId, component, addedOn, inspection: false };
    const writes = [newRule(defaults, rule)];
    if (shown) writes.push({ entity: "reminderRule", deleteId: shown.id });
    return writes;
  });

export interface ItemReminder extends Pick<
  RuleInput,
  "component" | "inspection"
> {
  intervals: Intervals;
  /** The rule or the suggestion whose intervals the form had filled in. */
  offered?: Partial<Rule>;
}

/** These get no last-done of their own, so they follow the service when it is moved or deleted. */
export const rulesSetIn = (
  { id: serviceId, vehicleId }: Service,
  reminders: ItemReminder[],
  addedOn: string,
): Write[] =>
  reminders.map(({ intervals, offered, ...rule }) =>
    newRule(
      {
        ...rule,
        intervalKm: offered?.intervalKm,
        intervalMonths: offered?.intervalMonths,
        vehicleId,
        serviceId,
        addedOn,
      },
      intervals,
    ),
  );

/** A rule that names no service and has no start of its own can only have come from its item. */
const cameFrom = (rule: Rule, serviceId: string) =>
  rule.serviceId === serviceId ||
  ((rule.addedOn ?? rule.lastDoneDate ?? rule.lastDoneKm) == null &&
    !presetOf(rule.component));

/** Renames each rule that was set beside an item whose name this edit corrects. */
export async function rulesRenamedIn(
  tx: Database,
  { id, vehicleId, items }: Service,
  itemsBefore: Service["items"],
): Promise<Write[]> {
  const writes: Write[] = [];
  const itemsNow = withItemIds(id, items);
  for (const before of withItemIds(id, itemsBefore)) {
    const key = componentKey(before.component);
    const component = itemsNow.find((item) => item.id === before.id)?.component;
    if (!component || findByComponent(items, before.component)) continue;
    const oldId = ruleId(vehicleId, before.component);
    const rule = await readRecord("reminderRule", oldId, tx);
    const otherUses = and(
      eq(serviceItems.vehicleId, vehicleId),
      eq(serviceItems.componentKey, key),
      ne(serviceItems.serviceId, id),
    );
    if (
      !rule ||
      !cameFrom(rule, id) ||
      (await tx.$count(serviceItems, otherUses))
    )
      continue;
    writes.push(newRule({ ...rule, component }, {}), {
      entity: "reminderRule",
      deleteId: oldId,
    });
  }
  return writes;
}
