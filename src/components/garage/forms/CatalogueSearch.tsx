import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { vehicleName } from "@/core/garage/vehicle";
import { Chip } from "@/src/components/ui/Choice";
import { Field, SearchField } from "@/src/components/ui/Field";
import { useCatalogue } from "@/src/hooks/garage/useCatalogue";
import { searchCatalogue, type CatalogueModel } from "@/src/registry/catalogue";
import { VEHICLE_ICONS } from "../icons";

const SHOWN = 8;

/** Fills in a known model. Without the catalogue it is left out, and the fields beside it remain. */
export function CatalogueSearch({
  onPick,
}: {
  onPick: (model: CatalogueModel) => void;
}) {
  const { t } = useTranslation();
  const { data, isError } = useCatalogue();
  const [typed, setTyped] = useState("");
  if (isError) return null;
  const found =
    data && typed.trim()
      ? searchCatalogue(data, typed).slice(0, SHOWN)
      : undefined;
  const label = t("garage.catalogue.label");
  return (
    <Field
      label={label}
      hint={found?.length === 0 ? t("garage.catalogue.none") : undefined}
    >
      <SearchField
        label={label}
        placeholder="Vario, NMAX, Avanza…"
        value={typed}
        onChangeText={setTyped}
      />
      {!!found?.length && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          {found.map((model) => (
            <Chip
              key={vehicleName(model)}
              icon={VEHICLE_ICONS[model.type]}
              label={vehicleName(model)}
              onPress={() => {
                setTyped("");
                onPick(model);
              }}
            />
          ))}
        </View>
      )}
    </Field>
  );
}
