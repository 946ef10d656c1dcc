import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { usePlayback } from "@/hooks/usePlayback";
import { useServices } from "@/hooks/useServices";
import { useSessionLog } from "@/hooks/useSessionLog";
import commonStyles from "@/styles/common.styles";
import { LEFT_TO_RIGHT_STYLE } from "@/styles/direction.styles";
import InspectorSheet from "./inspector/InspectorSheet";
import LogFilters from "./LogFilters";
import LogFooter from "./LogFooter";
import LogRow from "./LogRow";
import PendingData from "./PendingData";
import SessionChart, { CHART_BLOCK_HEIGHT } from "./SessionChart";
import StrongestLocks from "./StrongestLocks";
import VideoPlayer from "./VideoPlayer";

// The height that the header, chart, action bar and first list rows need beside the expanded player.
const RESERVED_HEIGHT = 400;
const EXPANDED_HEIGHT_FRACTION = 0.39;
const COLLAPSED_HEIGHT_FRACTION = 0.2;

/** The player shrinks as the list scrolls, and stays in view above it with the chart. */
export default function VideoDetail({ capture, summary, onOpenSheet }) {
  const { files } = useServices().adapters;
  const { player, positionStore, seekTo } = usePlayback(
    files.getUri(capture.filePath),
  );
  const [filter, setFilter] = useState("all");
  const log = useSessionLog(capture, filter);

  const { height } = useWindowDimensions();
  const collapsedHeight = Math.round(height * COLLAPSED_HEIGHT_FRACTION);
  const expandedHeight = Math.max(
    collapsedHeight,
    Math.round(
      Math.min(height * EXPANDED_HEIGHT_FRACTION, height - RESERVED_HEIGHT),
    ),
  );
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(Math.max(0, contentOffset.y)),
  );
  const playerStyle = useAnimatedStyle(() => ({
    height: Math.max(collapsedHeight, expandedHeight - scrollOffset.value),
  }));

  function inspectLock(lockReference) {
    player.pause();
    onOpenSheet(InspectorSheet, { capture, lockReference });
  }

  const listHeader = (
    <>
      {summary.value ? (
        <StrongestLocks
          captureId={capture.id}
          locks={summary.value.strongestLocks}
          positionStore={positionStore}
          onSeek={seekTo}
          onInspect={inspectLock}
        />
      ) : (
        <PendingData status={summary.status} />
      )}
      <LogFilters value={filter} onChange={setFilter} />
    </>
  );
  return (
    <View style={commonStyles.fill}>
      <View style={[styles.pinned, LEFT_TO_RIGHT_STYLE]}>
        <Animated.View style={playerStyle}>
          <VideoPlayer
            capture={capture}
            player={player}
            positionStore={positionStore}
          />
        </Animated.View>
        <SessionChart
          summary={summary.value}
          durationMs={capture.durationMs}
          positionStore={positionStore}
          onSeek={seekTo}
        />
      </View>
      <Animated.FlatList
        data={log.rows}
        renderItem={({ item }) => (
          <LogRow
            events={item.events}
            onSeek={seekTo}
            onInspect={inspectLock}
          />
        )}
        ListHeaderComponent={listHeader}
        ListFooterComponent={<LogFooter log={log} filter={filter} />}
        initialNumToRender={6}
        windowSize={5}
        onEndReached={log.loadMoreRows}
        onEndReachedThreshold={0.5}
        onScroll={handleScroll}
        contentContainerStyle={{
          paddingTop: expandedHeight + CHART_BLOCK_HEIGHT,
          paddingBottom: sizes.lg,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: colors.background,
  },
});
