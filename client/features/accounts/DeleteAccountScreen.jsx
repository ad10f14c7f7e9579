import { object, string } from "yup";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { FormIntro } from "@/components/forms/FormIntro";
import { FormScreen } from "@/components/forms/FormScreen";
import { PasswordField } from "@/components/forms/PasswordField";
import { useForm } from "@/components/forms/useForm";
import { confirmAction } from "@/components/overlays/dialog";
import { showToast } from "@/components/overlays/toast";
import { useCustomerExport } from "@/components/records/useCustomerExport";
import { StatCard } from "@/components/StatCard";
import { useBusiness, useRecords } from "@/store/records";
import { useRuntime } from "@/store/runtime";

const deletionSchema = object({ password: string().required("Enter your password.") });

export function DeleteAccountScreen() {
  const { deleteAccount } = useRuntime();
  const business = useBusiness();
  const customerCount = useRecords("customers").length;
  const jobCount = useRecords("jobs").length;
  const documentCount = useRecords("documents").length;
  const { isExporting, shareExport } = useCustomerExport();

  async function confirmAndDelete({ password }) {
    const isConfirmed = await confirmAction({
      title: `Delete ${business.name} for good?`,
      message: "Everything in it is erased, for you and your staff. Nobody can bring it back.",
      confirmLabel: "Delete everything",
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount(password);
      showToast("Your account was deleted");
    }
    return isConfirmed;
  }

  const form = useForm({
    initialValues: { password: "" },
    schema: deletionSchema,
    errorMessages: { wrong_password: "That isn't your password. Nothing was deleted." },
    errorFields: { wrong_password: "password" },
    onSubmit: confirmAndDelete,
  });

  return (
    <FormScreen
      form={form}
      submitLabel="Delete my account"
      submitVariant="danger"
      offlineActivity="Deleting your account"
    >
      <FormIntro title="Delete account" message="This erases your business, all its records and every staff login." />
      <StatCard
        stats={[
          { label: "Customers", value: String(customerCount) },
          { label: "Jobs", value: String(jobCount) },
          { label: "Documents", value: String(documentCount) },
        ]}
      />
      {customerCount > 0 && (
        <Button
          label="Export customers first"
          icon="share-outline"
          variant="secondary"
          isLoading={isExporting}
          onPress={() => shareExport("csv")}
        />
      )}
      {documentCount > 0 && <Banner message="Quotes and invoices aren't exported. Save any PDFs you need first." />}
      <PasswordField name="password" label="Password" placeholder="To confirm that it's you" returnKeyType="done" />
    </FormScreen>
  );
}
