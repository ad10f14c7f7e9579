import { useState } from "react";
import { ActivityIndicator } from "react-native";

import { useAdapters } from "@/adapters/AdaptersContext";
import { deleteLogo, uploadLogo } from "@/api/businesses";
import { ErrorBanner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/lists/ListRow";
import { LogoTile } from "@/components/LogoTile";
import { confirmAction } from "@/components/overlays/dialog";
import { showToast } from "@/components/overlays/toast";
import { useColors } from "@/components/theme/useColors";
import { describeError } from "@/domain/errorMessages";
import { useBusinessLogo } from "@/store/businessLogo";
import { useBusiness } from "@/store/records";
import { useRuntime } from "@/store/runtime";
import { useIsOffline } from "@/store/syncStore";

const ERROR_MESSAGES = {
  logo_not_an_image: "That file isn't a picture we can read. Choose a PNG or JPEG.",
  logo_too_large: "That picture is too large. Choose one under 5 MB.",
  logo_too_many_pixels: "That picture is too large. Choose one under 25 megapixels.",
};

/** Changes to the logo take effect at once, independently of the form around it. */
export function LogoCard() {
  const { imagePicker } = useAdapters();
  const { apiClient, requestSync } = useRuntime();
  const colors = useColors();
  const hasLogo = useBusiness().logoUrl !== null;
  const isOffline = useIsOffline();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const isEditable = !isOffline && !isSaving;

  async function saveLogo(sendRequest, successMessage) {
    setErrorMessage(null);
    setIsSaving(true);
    try {
      await sendRequest();
      await requestSync();
      showToast(successMessage);
    } catch (error) {
      setErrorMessage(describeError(error, ERROR_MESSAGES));
    }
    setIsSaving(false);
  }

  async function chooseLogo() {
    const logo = await imagePicker.pickLogo().catch(() => setErrorMessage(ERROR_MESSAGES.logo_not_an_image));
    if (logo) {
      await saveLogo(() => uploadLogo(apiClient, logo.part), "Logo saved");
    }
  }

  async function removeLogo() {
    const isConfirmed = await confirmAction({
      title: "Remove your logo?",
      message: "New PDFs will show only your business name.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveLogo(() => deleteLogo(apiClient), "Logo removed");
    }
  }

  const removeButton = <IconButton variant="plain" icon="trash-outline" label="Remove logo" onPress={removeLogo} />;
  return (
    <>
      <Card>
        <ListRow
          leading={<LogoPreview />}
          title={hasLogo ? "Replace logo" : "Add your logo"}
          titleColor={isEditable ? "text" : "textMuted"}
          subtitle={isOffline ? "Changing the logo needs a connection." : "Printed on your quotes and invoices"}
          subtitleLineCount={3}
          trailing={
            isSaving ? <ActivityIndicator color={colors.accentText} accessibilityLabel="Saving logo" /> : undefined
          }
          action={hasLogo && isEditable && removeButton}
          onPress={isEditable ? chooseLogo : undefined}
        />
      </Card>
      <ErrorBanner message={errorMessage} />
    </>
  );
}

function LogoPreview() {
  const logoDataUri = useBusinessLogo();

  return logoDataUri ? (
    <LogoTile uri={logoDataUri} size={64} />
  ) : (
    <IconTile icon="image-outline" tone="accent" size={64} />
  );
}
