import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppButton from "@/components/common/AppButton";
import AppText from "@/components/common/AppText";
import IconRow from "@/components/common/IconRow";
import Screen from "@/components/common/Screen";
import BrandMark from "@/components/icons/BrandMark";
import colors from "@/constants/colors";
import sizes from "@/constants/sizes";
import { useIsSmallScreen } from "@/hooks/useIsSmallScreen";
import { useServices } from "@/hooks/useServices";
import { translateMessage } from "@/i18n/translate";
import commonStyles from "@/styles/common.styles";

const STATEMENTS = [
  { key: "falsePositives", icon: "body-outline", color: colors.lock },
  { key: "entertainment", icon: "sparkles-outline", color: colors.word },
  {
    key: "privacy",
    icon: "shield-checkmark-outline",
    color: colors.primaryOnDark,
  },
];

export default function FirstRunNotice() {
  const { permissions, settings } = useServices();
  const insets = useSafeAreaInsets();
  const isSmallScreen = useIsSmallScreen();
  const [isRequesting, setIsRequesting] = useState(false);

  async function completeOnboarding() {
    setIsRequesting(true);
    await permissions.requestAccess("camera");
    settings.updateSettings({ onboarded: true });
  }

  return (
    <Screen isFullBleed>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={styles.hero}>
          <Image
            alt={translateMessage("onboarding.picture")}
            source={require("../../../assets/images/onboarding.jpg")}
            contentPosition={{ top: "30%", left: "50%" }}
            style={StyleSheet.absoluteFill}
          />
          <LinearGradient
            colors={[
              colors.panel,
              colors.scrimClear,
              colors.scrimClear,
              colors.background,
            ]}
            locations={[0, 0.2, 0.55, 1]}
            style={styles.fade}
          />
        </View>
        <View style={styles.statements}>
          <View style={[commonStyles.row, styles.brand]}>
            <BrandMark size={40} />
            <AppText variant="section">Pareido</AppText>
          </View>
          <AppText
            variant={isSmallScreen ? "heading" : "title"}
            isCompact
            style={styles.headline}
          >
            {translateMessage("onboarding.headline")}
          </AppText>
          {STATEMENTS.map(({ key, icon, color }) => (
            <IconRow
              key={key}
              icon={isSmallScreen ? undefined : icon}
              iconColor={color}
              title={translateMessage(`onboarding.${key}Title`)}
              hint={translateMessage(`onboarding.${key}Body`)}
              style={commonStyles.flushRow}
            />
          ))}
        </View>
      </ScrollView>
      <AppButton
        title={translateMessage("onboarding.continue")}
        isBusy={isRequesting}
        onPress={completeOnboarding}
        style={[
          styles.continueButton,
          { marginBottom: insets.bottom + sizes.md },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  hero: { flexGrow: 1, minHeight: 170, marginBottom: -56 },
  fade: { flex: 1, marginBottom: -1 },
  statements: { paddingHorizontal: sizes.xxl, paddingBottom: sizes.md },
  brand: { gap: sizes.md },
  headline: { marginVertical: sizes.md },
  continueButton: {
    minHeight: 52,
    marginTop: sizes.sm,
    marginHorizontal: sizes.xxl,
  },
});
