import type { LucideIcon } from "lucide-react-native";
import Calendar from "lucide-react-native/icons/calendar";
import Image from "lucide-react-native/icons/image";
import List from "lucide-react-native/icons/list";
import Type from "lucide-react-native/icons/type";
import type { FieldKind } from "@/core/communities/clubFields";

export const KIND_ICONS: Record<FieldKind, LucideIcon> = {
  text: Type,
  choice: List,
  date: Calendar,
  photo: Image,
};
