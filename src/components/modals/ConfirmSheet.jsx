import AppButton from "@/components/common/AppButton";
import AppText from "@/components/common/AppText";
import { translateMessage } from "@/i18n/translate";
import BottomSheet from "./BottomSheet";

export default function ConfirmSheet({
  title,
  body,
  confirmTitle,
  onConfirm,
  onClose,
}) {
  function handleConfirm() {
    onClose();
    onConfirm();
  }

  const footer = (
    <>
      <AppButton
        variant="destructive"
        title={confirmTitle}
        onPress={handleConfirm}
      />
      <AppButton
        variant="secondary"
        title={translateMessage("common.cancel")}
        onPress={onClose}
      />
    </>
  );
  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      <AppText>{body}</AppText>
    </BottomSheet>
  );
}
