import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { View } from "react-native";
import SectionTitle from "@/components/common/SectionTitle";
import { useListPadding } from "@/hooks/useListPadding";
import { useServices } from "@/hooks/useServices";
import { formatDay } from "@/i18n/formatDates";
import galleryStyles from "@/styles/gallery.styles";
import {
  buildGalleryRows,
  GALLERY_COLUMN_COUNT,
} from "@/utils/buildGalleryRows";
import { listIntegers } from "@/utils/numbers";
import CaptureTile from "./CaptureTile";

const COLUMN_INDICES = listIntegers(0, GALLERY_COLUMN_COUNT - 1);

export default function GalleryGrid({
  captures,
  selectedIds,
  onToggleSelection,
  onEndReached,
}) {
  const { system } = useServices().adapters;
  const listPadding = useListPadding();
  const rows = useMemo(() => buildGalleryRows(captures), [captures]);

  function renderTile(capture) {
    return (
      <CaptureTile
        capture={capture}
        isSelecting={selectedIds !== null}
        isSelected={selectedIds?.includes(capture.id)}
        onToggleSelection={onToggleSelection}
      />
    );
  }

  function renderRow({ item: row }) {
    if (row.type === "day")
      return (
        <SectionTitle>
          {formatDay(row.date, new Date(system.getTimeMs()))}
        </SectionTitle>
      );
    return (
      <View style={galleryStyles.tileRow}>
        {COLUMN_INDICES.map((index) => (
          <View key={index} style={galleryStyles.cell}>
            {row.captures[index] && renderTile(row.captures[index])}
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      extraData={selectedIds}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={listPadding}
    />
  );
}
