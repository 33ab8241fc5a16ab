import type { IssuedCode } from "@/core/roster/routes";
import { whatsAppLink } from "@/core/links/whatsApp";
import { t } from "@/src/i18n";
import { formatDate } from "@/src/lib/format";

/** The message that carries a claim code, and the link that opens it in that member's chat. */
export function invitation(
  { name, phone, code, link, codeExpiresAt }: IssuedCode,
  community: string,
  moving = false,
) {
  const date = formatDate(codeExpiresAt);
  const message = t(moving ? "roster.moveCodeMessage" : "roster.message", {
    name,
    community,
    date,
    link,
    code,
  });
  const whatsApp = phone && whatsAppLink(phone, message);
  return { message, whatsApp };
}
