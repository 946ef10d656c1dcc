import { View } from "react-native";
import AppText from "@/components/common/AppText";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";
import PendingData from "./PendingData";

const ROW_HEIGHT = 52;
const MIN_ROW_COUNT = 6;

/** Pads a short list, so that choosing a filter does not scroll the filters away from the finger. */
export default function LogFooter({ log, filter }) {
  const isPending = log.isLoading || log.hasError;
  return (
    <View
      style={{
        minHeight: Math.max(0, MIN_ROW_COUNT - log.rows.length) * ROW_HEIGHT,
      }}
    >
      {isPending && <PendingData status={log.hasError ? "error" : "loading"} />}
      {!isPending && log.rows.length === 0 && (
        <AppText style={commonStyles.emptyText}>
          {translateMessage(`log.empty.${filter}`)}
        </AppText>
      )}
    </View>
  );
}
