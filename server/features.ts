import { accounts } from "./accounts";
import { media } from "./media";
import { sync } from "./sync";
import { realtime } from "./realtime";
import { communities } from "./communities";
import { roster } from "./roster";
import { cards } from "./cards";
import { announcements } from "./announcements";
import { stories } from "./stories";
import { mail } from "./mail";
import { attendance } from "./attendance";
import { dataExport } from "./export";
import { operations } from "./operations";
import type { Feature } from "./feature";

export const features: Feature[] = [
  accounts,
  media,
  sync,
  realtime,
  communities,
  roster,
  cards,
  announcements,
  stories,
  mail,
  attendance,
  dataExport,
  operations,
];
