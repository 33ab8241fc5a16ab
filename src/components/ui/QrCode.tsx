import { create, type BitMatrix } from "qrcode";
import Svg, { Path } from "react-native-svg";
import { useColors } from "@/src/theme/useColors";

/** One stroke for each run of dark squares. */
function pathOf({ size, data }: BitMatrix): string {
  let path = "";
  for (let y = 0; y < size; y++) {
    const row = data.subarray(y * size, (y + 1) * size).join("");
    for (const run of row.matchAll(/1+/g))
      path += `M${run.index} ${y + 0.5}h${run[0].length}`;
  }
  return path;
}

const plainQr = (value: string) => create(value).modules;

/** Dark in both themes. Put it on `bg-paper`, with a margin. */
export function QrCode({
  value,
  size,
  encode = plainQr,
}: {
  value: string;
  size: number;
  encode?: (value: string) => BitMatrix;
}) {
  const { print } = useColors();
  const squares = encode(value);
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${squares.size} ${squares.size}`}
    >
      <Path d={pathOf(squares)} stroke={print} />
    </Svg>
  );
}
