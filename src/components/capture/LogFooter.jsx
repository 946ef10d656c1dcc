import AppText from "@/components/common/AppText";
import { translate } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";
import PendingData from "./PendingData";

export default function LogFooter({ log, filter }) {
  if (log.isLoading || log.hasError)
    return <PendingData status={log.hasError ? "error" : "loading"} />;
  if (log.rows.length > 0) return null;
  return (
    <AppText style={commonStyles.emptyText}>
      {translate(`log.empty.${filter}`)}
    </AppText>
  );
}
