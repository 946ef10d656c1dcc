import { useState } from "react";
import { StyleSheet } from "react-native";
import PillGroup from "@/components/common/PillGroup";
import Screen from "@/components/common/Screen";
import DeleteSheet from "@/components/modals/DeleteSheet";
import sizes from "@/constants/sizes";
import { useBackInterception } from "@/hooks/useBackInterception";
import { useGalleryCaptures } from "@/hooks/useGalleryCaptures";
import { useSelection } from "@/hooks/useSelection";
import { useSheet } from "@/hooks/useSheet";
import { translateMessage } from "@/i18n/translate";
import GalleryEmptyState from "./GalleryEmptyState";
import GalleryGrid from "./GalleryGrid";
import GalleryHeader from "./GalleryHeader";

const FILTER_LABEL_KEYS = {
  all: "common.all",
  video: "gallery.videos",
  photo: "gallery.photos",
};

export default function GalleryScreenContent() {
  const [filter, setFilter] = useState("all");
  const gallery = useGalleryCaptures(filter);
  const { selectedIds, toggleSelection, startSelection, endSelection } =
    useSelection();
  const { sheet, openSheet } = useSheet();
  useBackInterception(selectedIds && !sheet ? endSelection : null);
  const filterOptions = Object.entries(FILTER_LABEL_KEYS).map(
    ([value, key]) => ({ value, label: translateMessage(key) }),
  );

  // A selection must not outlive the filter that showed it, or Delete would include hidden captures.
  function changeFilter(nextFilter) {
    endSelection();
    setFilter(nextFilter);
  }

  return (
    <Screen sheet={sheet}>
      <GalleryHeader
        selectedIds={selectedIds}
        canSelect={gallery.captures.length > 0}
        onStartSelection={startSelection}
        onEndSelection={endSelection}
        onDelete={() =>
          openSheet(DeleteSheet, {
            captureIds: selectedIds,
            onConfirmed: endSelection,
          })
        }
      />
      {gallery.hasAnyCapture && (
        <PillGroup
          options={filterOptions}
          value={filter}
          onChange={changeFilter}
          contentStyle={styles.filters}
        />
      )}
      {gallery.captures.length > 0 ? (
        <GalleryGrid
          key={filter}
          captures={gallery.captures}
          selectedIds={selectedIds}
          onToggleSelection={toggleSelection}
          onEndReached={gallery.loadMoreCaptures}
        />
      ) : (
        <GalleryEmptyState
          gallery={gallery}
          filter={filter}
          onShowAll={() => setFilter("all")}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: sizes.lg },
});
