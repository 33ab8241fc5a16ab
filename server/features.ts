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
import { links } from "./links";
import type { Feature } from "./feature";

export const features: Feature[] = [
  // First, so that it notes a deleted account last, once no other feature can refuse.
  operations,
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
  links,
];
