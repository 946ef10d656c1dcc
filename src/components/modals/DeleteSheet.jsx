import { useServices } from "@/hooks/useServices";
import { translateMessage } from "@/i18n/translate";
import ConfirmSheet from "./ConfirmSheet";

/** `onConfirmed` runs as the deletion starts; a failure is reported in a toast. */
export default function DeleteSheet({ captureIds, onConfirmed, onClose }) {
  const { captureActions } = useServices();
  const keyPrefix =
    captureIds.length === 1 ? "deletion.single" : "deletion.multiple";

  function handleConfirm() {
    onConfirmed();
    captureActions.deleteCaptures(captureIds);
  }

  return (
    <ConfirmSheet
      title={translateMessage(`${keyPrefix}Title`, {
        count: captureIds.length,
      })}
      body={translateMessage(`${keyPrefix}Body`)}
      confirmTitle={translateMessage("common.delete")}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
