import escapeHtml from "escape-html";
import { componentLabel } from "@/core/garage/components";
import { vehicleName } from "@/core/garage/vehicle";
import type { ServiceRow } from "@/src/database/queries/garage/history";
import type { Vehicle } from "@/src/database/queries/garage/overview";
import { currentLanguage, t } from "@/src/i18n";
import { dotted, formatDate, formatIdr } from "@/src/lib/format";

const STYLE = `
body { font: 15px/1.45 system-ui, sans-serif; color: #0e0e11; background: #fff; max-width: 48rem; margin: 0 auto; padding: 1.5rem 1rem }
h1 { margin: 0; font-size: 1.75rem }
p { margin: .25rem 0; color: #53535a }
table { width: 100%; margin: 1.5rem 0; border-collapse: collapse; font-variant-numeric: tabular-nums }
th, td { padding: .6rem .75rem .6rem 0; border-bottom: 1px solid #d2d2db; text-align: left; vertical-align: top }
th { font-size: .75rem; text-transform: uppercase; color: #53535a }
tr { break-inside: avoid }
td { overflow-wrap: anywhere }
td:first-child, .cost { white-space: nowrap }
.cost { text-align: right; padding-right: 0 }
small { display: block; font-size: .85rem; color: #53535a }`;

interface Options {
  withCosts: boolean;
  today: string;
  formatKm: (km: number) => string;
}

const tag = (name: string, words: string | null) =>
  words ? `<${name}>${escapeHtml(words)}</${name}>` : "";

/** A vehicle's services as a page of its own, for a buyer. Notes and receipts stay private. */
export function historyPage(
  vehicle: Vehicle,
  services: ServiceRow[],
  { withCosts, today, formatKm }: Options,
): string {
  const language = currentLanguage();
  const title = t("garage.history.title");
  const cost = (cell: string, words: string) =>
    withCosts ? `<${cell} class="cost">${escapeHtml(words)}</${cell}>` : "";
  const row = ({ date, odometer, items, workshop, totalIdr }: ServiceRow) => {
    const work = items.map(({ component, action }) =>
      tag(
        "div",
        `${t(`garage.action.${action}`)}: ${componentLabel(component, language)}`,
      ),
    );
    return `<tr>
      <td>${tag("b", formatDate(date))}${tag("small", formatKm(odometer))}</td>
      <td>${work.join("")}${tag("small", workshop)}</td>
      ${cost("td", totalIdr ? formatIdr(totalIdr) : "")}
    </tr>`;
  };
  const total = services.reduce((sum, { totalIdr }) => sum + totalIdr, 0);
  const { plate, year, color, readOn, currentOdometer } = vehicle;
  const odometer =
    readOn &&
    dotted(
      `${t("garage.odometer")} ${formatKm(currentOdometer)}`,
      t("garage.readOn", { date: formatDate(readOn) }),
    );

  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${tag("title", dotted(title, plate))}
<style>${STYLE}</style>
${tag("p", title)}
${tag("h1", vehicleName(vehicle))}
${tag("p", dotted(plate, String(year), color))}
${tag("p", odometer)}
<table>
  <thead><tr>
    ${tag("th", t("garage.field.date"))}${tag("th", t("garage.history.work"))}
    ${cost("th", t("garage.field.cost"))}
  </tr></thead>
  ${services.map(row).join("\n")}
  ${withCosts ? `<tr><td colspan="2">${tag("b", t("garage.item.total"))}</td>${cost("td", formatIdr(total))}</tr>` : ""}
</table>
${tag("small", t("garage.history.footer", { date: formatDate(today) }))}
</html>
`;
}
