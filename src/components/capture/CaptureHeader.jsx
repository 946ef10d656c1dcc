import IconButton from "@/components/common/IconButton";
import ScreenHeader from "@/components/common/ScreenHeader";
import MoreActionsSheet from "@/components/modals/MoreActionsSheet";
import ReexportSheet from "@/components/modals/ReexportSheet";
import { useServices } from "@/hooks/useServices";
import { formatDay, formatTimeOfDay } from "@/i18n/formatDates";
import { formatClock } from "@/i18n/formatValues";
import { translateMessage } from "@/i18n/translate";

const NO_BREAK_SPACE = "\u00a0";

export default function CaptureHeader({
  capture,
  lockCount,
  hasActions,
  onOpenSheet,
}) {
  const { system } = useServices().adapters;
  if (!capture) return <ScreenHeader />;

  const createdAt = new Date(capture.createdAt);
  const subtitleParts = [
    `${formatDay(createdAt, new Date(system.getTimeMs()))} ${formatTimeOfDay(createdAt)}`,
    capture.durationMs !== null && formatClock(capture.durationMs),
    lockCount !== undefined &&
      translateMessage("capture.lockCount", { count: lockCount }).replace(
        " ",
        NO_BREAK_SPACE,
      ),
  ];

  function openMoreActions() {
    onOpenSheet(MoreActionsSheet, {
      capture,
      onExportAgain: () => onOpenSheet(ReexportSheet, { capture }),
    });
  }

  return (
    <ScreenHeader
      title={capture.title}
      subtitle={subtitleParts.filter(Boolean).join(" · ")}
      trailing={
        hasActions && (
          <IconButton
            icon="ellipsis-horizontal"
            label={translateMessage("capture.more")}
            onPress={openMoreActions}
          />
        )
      }
    />
  );
}
