import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import type { Card } from "@/core/cards/schemas";
import { useInSight } from "@/src/hooks/cards/useInSight";
import { useLiveCode } from "@/src/hooks/cards/useLiveCode";
import { useStayAwake } from "@/src/hooks/useStayAwake";
import { brighten } from "@/src/platform/brightness";
import { useColors } from "@/src/theme/useColors";
import { ErrorState } from "../ui/States";
import { CardFace } from "./CardFace";
import { LiveLine } from "./LiveLine";

/** The longest card is still read at the smallest size. */
const QR_SIZE = { min: 220, max: 320 };
/** What the screen shows beside and above the QR. */
const AROUND_QR = { width: 80, height: 440 };

const DETAILS_HEIGHT = 52;

function useQrSize({ details }: Card): number {
  const { width, height } = useWindowDimensions();
  const room = Math.min(
    width - AROUND_QR.width,
    height - AROUND_QR.height - (details ? DETAILS_HEIGHT : 0),
  );
  return Math.max(QR_SIZE.min, Math.min(QR_SIZE.max, room));
}

const NOTCH =
  "absolute -top-3 h-6 w-6 rounded-full border border-line bg-canvas";

export function MembershipCard({ card }: { card: Card }) {
  const { t } = useTranslation();
  const { print, paper } = useColors();
  const code = useLiveCode(card);
  const size = useQrSize(card);
  const inSight = useInSight();
  useStayAwake(inSight);
  useEffect(() => (inSight ? brighten() : undefined), [inSight]);

  if (code.error)
    return <ErrorState error={code.error} onRetry={code.refetch} />;
  return (
    <View className="w-full max-w-sm self-center overflow-hidden rounded-xl border border-line">
      <CardFace card={card} />
      <View className="items-center bg-paper pb-3.5 pt-6">
        <View className={`${NOTCH} -left-3`} />
        <View className={`${NOTCH} -right-3`} />
        <View className="gap-4" style={{ width: size }}>
          {code.data ? (
            <>
              <View accessible role="img" aria-label={t("cards.qr")}>
                <QRCode
                  value={code.data}
                  size={size}
                  ecl="M"
                  color={print}
                  backgroundColor={paper}
                />
              </View>
              <LiveLine />
            </>
          ) : (
            <View
              className="mb-12 rounded-sm bg-print/5"
              style={{ height: size }}
            />
          )}
        </View>
      </View>
    </View>
  );
}
