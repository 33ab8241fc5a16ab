import type { TFunction } from "i18next";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { memo, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";
import { answerTo, type ClubField } from "@/core/communities/clubFields";
import { MEMBER_DETAILS, TEXT_DETAIL_KEYS } from "@/core/communities/details";
import type { MemberOrder, SortColumn } from "@/core/communities/memberList";
import type { Membership } from "@/core/communities/membership";
import { isAdmitted } from "@/core/communities/status";
import type { Selection } from "@/src/hooks/communities/useSelection";
import { cn } from "@/src/lib/cn";
import { formatDate } from "@/src/lib/format";
import { CheckMark } from "../../ui/Choice";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { Touchable } from "../../ui/Touchable";
import { openMember } from "../admin/RequestCard";
import { StatusBadge } from "../StatusBadge";
import { answerText } from "./answerText";

export interface Column {
  title: string;
  by: Pick<MemberOrder, "sort" | "sortField">;
  /** The least. Columns share what room is left. */
  width: number;
  cell: (member: Membership) => ReactElement | string | null;
}

export function columnsOf(
  t: TFunction,
  fields: ClubField[],
  today: string,
): Column[] {
  const column = (sort: SortColumn, width: number, cell: Column["cell"]) => ({
    title: t(
      sort === "memberNo"
        ? "communities.list.number"
        : `communities.fields.${sort}`,
    ),
    by: { sort },
    width,
    cell,
  });
  const details = (asked: boolean) =>
    TEXT_DETAIL_KEYS.filter(
      (key) => !!MEMBER_DETAILS[key].askedBy === asked,
    ).map((key) => column(key, asked ? 136 : 220, (member) => member[key]));
  return [
    column("memberNo", 96, ({ memberNo }) => memberNo),
    column("name", 200, (member) => (
      <Touchable
        role="link"
        className="min-h-11 flex-1 justify-center"
        onPress={() => openMember(member)}
      >
        <Text numberOfLines={1} className="font-semibold">
          {member.name}
        </Text>
      </Touchable>
    )),
    column("status", 148, (member) => (
      <StatusBadge membership={member} today={today} />
    )),
    column("validUntil", 124, (member) => {
      if (member.validUntil) return formatDate(member.validUntil);
      return isAdmitted(member) ? t("communities.lifetime") : null;
    }),
    column("joined", 104, ({ userId }) => (
      <Text variant="meta" tone={userId ? "secondary" : "warning"}>
        {t(userId ? "communities.list.joined" : "communities.list.notYet")}
      </Text>
    )),
    ...details(true),
    ...fields
      .filter(({ kind }) => kind !== "photo")
      .map(({ id, label, kind }): Column => ({
        title: label,
        by: { sortField: id },
        width: kind === "text" ? 168 : 124,
        cell: ({ answers }) =>
          answerText({ kind, value: answerTo(answers, id) }),
      })),
    ...details(false),
  ];
}

const sized = ({ width }: Column) => ({ width, flexGrow: width });

function Tick({
  label,
  checked,
  disabled,
  onPress,
}: {
  label: string;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      className="h-11 w-12 items-center justify-center active:opacity-70"
    >
      <CheckMark checked={checked} />
    </Pressable>
  );
}

export const TableRow = memo(function TableRow({
  member,
  columns,
  ticked,
  onTick,
}: {
  member: Membership;
  columns: Column[];
  ticked: boolean;
  onTick: (member: Membership) => void;
}) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="row"
      // The name is the way in for a keyboard or a screen reader.
      accessible={false}
      tabIndex={-1}
      onPress={() => openMember(member)}
      className={cn(
        "flex-row items-center border-b border-divider hover:bg-card active:bg-pressed",
        ticked && "bg-card",
      )}
    >
      <View role="cell">
        <Tick
          label={t("communities.list.selectOne", { name: member.name })}
          checked={ticked}
          onPress={() => onTick(member)}
        />
      </View>
      {columns.map((column, index) => {
        const content = column.cell(member);
        return content && typeof content === "object" ? (
          <View
            key={index}
            role="cell"
            style={sized(column)}
            className="flex-row flex-wrap gap-1 pr-3"
          >
            {content}
          </View>
        ) : (
          <Text
            key={index}
            role="cell"
            variant="meta"
            numberOfLines={1}
            style={sized(column)}
            className="pr-3"
          >
            {content}
          </Text>
        );
      })}
    </Touchable>
  );
});

function Heading({
  column,
  order,
  onOrder,
}: {
  column: Column;
  order: MemberOrder;
  onOrder: (order: MemberOrder) => void;
}) {
  const { title, by } = column;
  const current = by.sort === order.sort && by.sortField === order.sortField;
  const descending = order.order === "desc";
  const direction = descending ? "descending" : "ascending";
  return (
    <View
      role="columnheader"
      aria-sort={current ? direction : undefined}
      style={sized(column)}
    >
      <Pressable
        role="button"
        onPress={() =>
          onOrder({ ...by, order: current && !descending ? "desc" : "asc" })
        }
        className="min-h-11 flex-row items-center gap-1 pr-3 active:opacity-70"
      >
        <Text
          variant="caption"
          tone={current ? "ink" : "secondary"}
          numberOfLines={2}
          className="shrink"
        >
          {title}
        </Text>
        {current && <Icon icon={descending ? ArrowDown : ArrowUp} size={14} />}
      </Pressable>
    </View>
  );
}

/** The headings, over a list of `TableRow`s. It scrolls sideways where the columns need more room. */
export function MemberTable({
  columns,
  selection,
  children,
  ...sorting
}: PropsWithChildren<{
  columns: Column[];
  selection: Selection;
  order: MemberOrder;
  onOrder: (order: MemberOrder) => void;
}>) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      className="mx-4 mb-3 mt-2 flex-1 rounded-lg border border-divider"
      contentContainerClassName="grow"
    >
      <View
        role="table"
        aria-label={t("communities.manage.tabs.members")}
        className="grow"
      >
        <View
          role="row"
          className="flex-row items-center border-b border-divider bg-card"
        >
          <View role="columnheader">
            <Tick
              label={t("communities.list.selectAll")}
              checked={selection.all}
              disabled={!selection.offersAll}
              onPress={selection.all ? selection.clear : selection.selectAll}
            />
          </View>
          {columns.map((column, index) => (
            <Heading key={index} column={column} {...sorting} />
          ))}
        </View>
        {children}
      </View>
    </ScrollView>
  );
}
