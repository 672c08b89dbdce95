import {
  billsKeepingFee,
  correctBills,
  findRecord,
  hasPin,
  LIMITS,
  RECORD_COLORS,
  recordSchemas,
  refusalText,
  resolvedEvents,
  seriesIdOf,
} from "@family-planner/core";
import { useLocalSearchParams } from "expo-router";
import { memo, useState } from "react";
import { useController } from "react-hook-form";

import {
  ChoiceField,
  ColorField,
  FieldPair,
  TextField,
  useCheckedForm,
  useLeaveGuard,
} from "@/components/form";
import LocationField from "@/components/map/LocationField";
import { Banner, Button, confirm, GoneScreen, Screen, showToast } from "@/components/ui";
import { useRecords } from "@/hooks/useFamily";
import { useToday } from "@/hooks/useNow";
import { useText } from "@/i18n";
import { newId, saveChanges, saveWithUndo } from "@/services/edits.service";
import FeeChangeSheet from "./FeeChangeSheet";
import LeaveAcademy from "./LeaveAcademy";
import WonField, { tidyWon } from "./WonField";

const ON_HOLIDAYS = { closed: true, open: false, ask: null };

function formValues(academy, academies) {
  const freeColor = RECORD_COLORS.find((free) => academies.every((other) => other.color !== free));
  return {
    name: academy?.name ?? "",
    address: academy?.address ?? "",
    lat: academy?.lat ?? null,
    lng: academy?.lng ?? null,
    monthlyFee: academy?.monthlyFee ? tidyWon(academy.monthlyFee) : "",
    dueDay: String(academy?.dueDay ?? ""),
    closedOnHolidays: academy?.closedOnHolidays ?? null,
    color: academy?.color ?? freeColor ?? RECORD_COLORS[0],
  };
}

const PinField = memo(function PinField({ control, academyId }) {
  const { t } = useText();
  const lat = useController({ control, name: "lat" });
  const lng = useController({ control, name: "lng" });
  const pin = { lat: lat.field.value, lng: lng.field.value };

  function handleChange(next) {
    lat.field.onChange(next?.lat ?? null);
    lng.field.onChange(next?.lng ?? null);
  }
  return (
    <LocationField
      fenced
      academyId={academyId}
      label={t("academy.location")}
      hint={t("academy.locationHint")}
      value={hasPin(pin) ? pin : null}
      error={lat.fieldState.error ?? lng.fieldState.error}
      onChange={handleChange}
    />
  );
});

function DeleteButton({ academy, leave }) {
  const { t } = useText();
  const events = useRecords("events");

  async function handleDelete() {
    const held = resolvedEvents(events).filter(
      ({ academyId, kind }) => academyId === academy.id && kind !== "ride",
    );
    const classes = new Set(held.map(seriesIdOf)).size;
    const message = [t("academy.deleteEnds"), classes > 0 && t("academy.deleteKeeps", { classes })];
    const agreed = await confirm({
      title: t("academy.deleteTitle", { name: academy.name }),
      message: message.filter(Boolean).join(" "),
      action: t("common.delete"),
    });
    if (!agreed) return;
    leave();
    saveWithUndo(
      [{ collection: "academies", id: academy.id, fields: { deleted: true } }],
      t("academy.deleted", { name: academy.name }),
    );
  }
  return <Button variant="danger" title={t("academy.delete")} onPress={handleDelete} />;
}

function AcademyForm({ academy, academies }) {
  const { t, language } = useText();
  const today = useToday();
  const form = useCheckedForm(recordSchemas.academies, formValues(academy, academies));
  const { control, formState } = form;
  const leave = useLeaveGuard(formState.isDirty);
  const isFull = !academy && academies.length >= LIMITS.academies;

  const payments = useRecords("payments");
  const [unsaved, setUnsaved] = useState(null);

  const keeping = ({ monthlyFee }) => billsKeepingFee({ payments }, academy, monthlyFee, today);

  function save(fields, isCorrection) {
    setUnsaved(null);
    saveChanges([
      { collection: "academies", id: academy?.id ?? newId(), fields },
      ...(isCorrection ? correctBills(academy, keeping(fields), fields.monthlyFee) : []),
    ]);
    showToast(t("common.saved"));
    leave();
  }

  const handleSave = form.handleSubmit((_values, fields) => {
    if (academy && "monthlyFee" in fields && keeping(fields).length > 0) setUnsaved(fields);
    else save(fields);
  });

  return (
    <Screen
      back
      title={t(academy ? "academy.edit" : "academy.add")}
      footer={<Button title={t("common.save")} disabled={isFull} onPress={handleSave} />}
    >
      {isFull ? <Banner tone="warning" title={refusalText("tooManyAcademies", language)} /> : null}
      <TextField
        control={control}
        name="name"
        label={t("academy.name")}
        placeholder={t("academy.nameExample")}
      />
      <TextField control={control} name="address" label={t("academy.address")} />
      <PinField control={control} academyId={academy?.id} />
      <FieldPair>
        <WonField control={control} name="monthlyFee" label={t("academy.fee")} />
        <TextField
          control={control}
          name="dueDay"
          label={t("academy.dueDay")}
          placeholder="1"
          inputMode="numeric"
        />
      </FieldPair>
      <ChoiceField
        control={control}
        name="closedOnHolidays"
        label={t("academy.holidays.label")}
        options={Object.entries(ON_HOLIDAYS).map(([name, value]) => ({
          value,
          title: t(`academy.holidays.${name}`),
        }))}
      />
      <ColorField control={control} name="color" label={t("academy.color")} />
      {academy ? (
        <>
          <LeaveAcademy academy={academy} />
          <DeleteButton academy={academy} leave={leave} />
        </>
      ) : null}
      {unsaved ? (
        <FeeChangeSheet
          fee={unsaved.monthlyFee}
          onChoose={(correction) => save(unsaved, correction)}
          onClose={() => setUnsaved(null)}
        />
      ) : null}
    </Screen>
  );
}

export default function AcademyEditScreen() {
  const { t } = useText();
  const { id } = useLocalSearchParams();
  const academies = useRecords("academies");
  const academy = findRecord(academies, id);
  if (id && !academy) return <GoneScreen title={t("academy.edit")} />;
  return <AcademyForm academy={academy} academies={academies} />;
}
