import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BottomBar } from "@/components/ui/BottomBar";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SkeletonList } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useBillingOffers } from "@/hooks/useBillingOffers";
import { type PurchaseNotice, usePurchaseFlow } from "@/hooks/usePurchaseFlow";
import type { ScreenProps } from "@/navigation/routes";
import type { BillingPlan } from "@/services/billing";
import { useIsLargeText } from "@/theme/useFontScale";

import { BenefitList } from "./BenefitList";
import { PaywallHeading } from "./PaywallHeading";
import { PlanOption } from "./PlanOption";
import { useContinueWhenPro } from "./useContinueWhenPro";

const PLAN_ORDER: BillingPlan[] = ["yearly", "monthly"];

export function PaywallScreen({ route, navigation }: ScreenProps<"Paywall">) {
  const { t } = useTranslation();
  const { reason } = route.params;
  const offersQuery = useBillingOffers();
  const [selectedPlan, setSelectedPlan] = useState<BillingPlan>();
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);
  const { activeRequest, purchase, restore } = usePurchaseFlow(setNotice);
  // At large text the benefits would hide the price, so the plans and their button come first.
  const isLargeText = useIsLargeText();
  useContinueWhenPro();

  const offers = PLAN_ORDER.flatMap(
    (plan) => offersQuery.data?.find((offer) => offer.plan === plan) ?? [],
  );
  const selectedOffer = offers.find((offer) => offer.plan === selectedPlan) ?? offers[0];

  function renderAction() {
    if (selectedOffer) {
      return (
        <>
          <Button
            label={
              selectedOffer.trialDays > 0
                ? t("paywall.startTrial", { count: selectedOffer.trialDays })
                : t("paywall.subscribe")
            }
            isBusy={activeRequest === "purchase"}
            isDisabled={activeRequest === "restore" || notice === "pending"}
            onPress={() => purchase(selectedOffer.plan)}
          />
          <Text isCentered variant="caption" color="textSecondary">
            {t("paywall.renewalNote")}
          </Text>
        </>
      );
    }
    if (offersQuery.isError) {
      return (
        <>
          <Notice isError message={t("paywall.notices.failed")} />
          <Button icon="refresh" label={t("common.retry")} onPress={() => offersQuery.refetch()} />
        </>
      );
    }
    if (offersQuery.isSuccess) {
      return (
        <>
          <Notice message={t("paywall.unavailable")} />
          <Button label={t("paywall.keepFree")} onPress={() => navigation.goBack()} />
        </>
      );
    }
    return null;
  }

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader dismissal="close">
        <Button
          variant="link"
          size="small"
          label={t("paywall.restore")}
          isBusy={activeRequest === "restore"}
          isDisabled={activeRequest === "purchase"}
          onPress={restore}
        />
      </ScreenHeader>
      <ScrollBody isTextOnly={offers.length === 0}>
        <PaywallHeading reason={reason} />
        {!isLargeText && <BenefitList reason={reason} />}
        {offersQuery.isPending && <SkeletonList rowCount={PLAN_ORDER.length} rowHeight={68} />}
        {offers.length > 0 && (
          <View role="radiogroup" aria-label={t("paywall.plans")} style={styles.plans}>
            {offers.map((offer) => (
              <PlanOption
                key={offer.plan}
                offer={offer}
                isSelected={offer === selectedOffer}
                onSelect={() => setSelectedPlan(offer.plan)}
              />
            ))}
          </View>
        )}
        {isLargeText && renderAction()}
        {isLargeText && <BenefitList reason={reason} />}
      </ScrollBody>
      <BottomBar>
        {notice && notice !== "unlocked" && !activeRequest && (
          <Notice isError={notice === "failed"} message={t(`paywall.notices.${notice}`)} />
        )}
        {!isLargeText && renderAction()}
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  plans: { gap: 10 },
});
