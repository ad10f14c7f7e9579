import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { View } from "react-native";

import { useAdapters } from "@/adapters/AdaptersContext";
import { useFormatter } from "@/adapters/useFormatter";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { buildDocumentHtml } from "@/domain/pdf";
import { useBusinessLogo } from "@/store/businessLogo";
import { openPaywall, usePlan } from "@/store/plan";
import { useBusiness } from "@/store/records";

import { DocumentNotFound } from "../DocumentNotFound";
import { useDocument } from "../useDocument";
import { usePdfSharing } from "./usePdfSharing";

export function PreviewScreen() {
  const document = useDocument(useLocalSearchParams().id);
  return document ? <DocumentPreview document={document} /> : <DocumentNotFound />;
}

/** @param {{ document: import("@/domain/documents/documentStatus").Document }} props */
function DocumentPreview({ document }) {
  const { PdfPreview } = useAdapters();
  const formatter = useFormatter();
  const logoDataUri = useBusinessLogo();
  const { trialEndsAt } = useBusiness();
  const isWatermarked = usePlan() === "free";
  const { isSharing, sharePdf } = usePdfSharing(document);
  const html = useMemo(
    () => buildDocumentHtml({ document, logoDataUri, isWatermarked, formatter }),
    [document, logoDataUri, isWatermarked, formatter],
  );

  const footer = (
    <>
      {document.status === "draft" && !document.number && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message="Number pending. The PDF says DRAFT until this has synced."
        />
      )}
      {isWatermarked && (
        <Banner
          icon="sparkles-outline"
          message="Pro removes the watermark."
          actionLabel={trialEndsAt ? "Upgrade" : "Try it free"}
          onPress={() => openPaywall("watermark")}
        />
      )}
      <Button label="Share PDF" icon="share-outline" isLoading={isSharing} onPress={sharePdf} />
    </>
  );

  return (
    <Screen header={<StackHeader title="Preview" isModal />} footer={footer}>
      <View className="flex-1 bg-border px-3 pt-3">
        <PdfPreview html={html} />
      </View>
    </Screen>
  );
}
