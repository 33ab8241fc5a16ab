import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { IconButton } from "../ui/Button";

type StepperProps = PropsWithChildren<{
  labels: [back: string, forward: string];
  onStep: (direction: -1 | 1) => void;
}>;

/** Something centred between two round arrows. */
export function Stepper({ labels, onStep, children }: StepperProps) {
  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        repeatable
        icon={ChevronLeft}
        label={labels[0]}
        onPress={() => onStep(-1)}
      />
      <View aria-live="polite" className="flex-1 items-center">
        {children}
      </View>
      <IconButton
        repeatable
        icon={ChevronRight}
        label={labels[1]}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
