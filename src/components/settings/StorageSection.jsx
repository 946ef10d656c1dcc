import AppText from "@/components/common/AppText";
import IconRow from "@/components/common/IconRow";
import Section from "@/components/common/Section";
import ConfirmSheet from "@/components/modals/ConfirmSheet";
import colors from "@/constants/colors";
import { MISSING_VALUE } from "@/constants/overlay";
import { useServices } from "@/hooks/useServices";
import { useStorageUsage } from "@/hooks/useStorageUsage";
import { formatBytes } from "@/i18n/formatValues";
import { translateMessage } from "@/i18n/translate";
import SettingSwitch from "./SettingSwitch";

function UsageRow({ icon, title, byteCount }) {
  return (
    <IconRow icon={icon} title={title}>
      <AppText variant="measurement" isCompact color={colors.textSecondary}>
        {byteCount === undefined ? MISSING_VALUE : formatBytes(byteCount)}
      </AppText>
    </IconRow>
  );
}

export default function StorageSection({ onOpenSheet }) {
  const { captureActions } = useServices();
  const usage = useStorageUsage();

  function confirmRemoval() {
    onOpenSheet(ConfirmSheet, {
      title: translateMessage("settings.removeOriginalsTitle"),
      body: translateMessage("settings.removeOriginalsBody", {
        size: formatBytes(usage.removableBytes),
      }),
      confirmTitle: translateMessage("settings.remove"),
      onConfirm: captureActions.removeOriginals,
    });
  }

  return (
    <Section title={translateMessage("settings.storage")}>
      <UsageRow
        icon="images-outline"
        title={translateMessage("settings.captures")}
        byteCount={usage?.mediaBytes}
      />
      <UsageRow
        icon="film-outline"
        title={translateMessage("settings.originals")}
        byteCount={usage?.sourceBytes}
      />
      <SettingSwitch name="keepOriginals" icon="archive-outline" />
      <IconRow
        icon="trash-outline"
        iconColor={colors.destructiveText}
        title={translateMessage("settings.removeOriginals")}
        titleColor={colors.destructiveText}
        disabled={!usage?.removableBytes}
        onPress={confirmRemoval}
      />
    </Section>
  );
}
