import type { LucideIcon } from "lucide-react-native";
import Cog from "lucide-react-native/icons/cog";
import Droplets from "lucide-react-native/icons/droplets";
import Fuel from "lucide-react-native/icons/fuel";
import Landmark from "lucide-react-native/icons/landmark";
import Receipt from "lucide-react-native/icons/receipt";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import SquareParking from "lucide-react-native/icons/square-parking";
import Ticket from "lucide-react-native/icons/ticket";
import Wallet from "lucide-react-native/icons/wallet";
import Wrench from "lucide-react-native/icons/wrench";
import type { RecordOf } from "@/core/records";

export type ExpenseCategory = RecordOf<"expense">["category"];

export const CATEGORY_ICONS: Record<ExpenseCategory | "all", LucideIcon> = {
  all: Wallet,
  service: Wrench,
  parts: Cog,
  fuel: Fuel,
  tax: Landmark,
  insurance: ShieldCheck,
  parking: SquareParking,
  toll: Ticket,
  wash: Droplets,
  other: Receipt,
};
