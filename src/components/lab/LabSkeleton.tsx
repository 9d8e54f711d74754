import { StyleSheet, View } from "react-native";

import { ScrollBody } from "@/components/ui/ScrollBody";
import { Skeleton, SkeletonList } from "@/components/ui/Skeleton";
import { CORNER_RADIUS } from "@/theme/metrics";

export function LabSkeleton() {
  return (
    <ScrollBody scrollEnabled={false}>
      <Skeleton width="50%" height={34} />
      <Skeleton width="35%" height={23} />
      <View style={styles.views}>
        <Skeleton width="48.5%" height={200} radius={CORNER_RADIUS} />
        <Skeleton width="48.5%" height={200} radius={CORNER_RADIUS} />
      </View>
      <Skeleton height={52} radius={12} />
      <SkeletonList rowCount={2} rowHeight={110} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  views: { flexDirection: "row", justifyContent: "space-between" },
});
