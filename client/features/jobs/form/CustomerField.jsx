import { useLocalSearchParams, usePathname } from "expo-router";
import { useFormikContext } from "formik";
import { useEffect, useEffectEvent } from "react";

import { PickerField } from "@/components/forms/PickerField";
import { useFormField } from "@/components/forms/useFormField";
import { useSheet } from "@/components/overlays/useSheet";
import { CustomerPickerSheet } from "@/components/records/CustomerPickerSheet";
import { getDefaultSite, isCustomSite } from "@/domain/jobs/jobSites";
import { usePlanLimit } from "@/store/plan";
import { getRecords, useRecord } from "@/store/records";

/** The job's customer, whose address also becomes the site unless the user has typed one. */
export function CustomerField() {
  const { values, setValues } = useFormikContext();
  const { error } = useFormField("customerId");
  const customer = useRecord("customers", values.customerId);
  const { openSheet, sheetProps } = useSheet();
  const { openCreateForm } = usePlanLimit("customers");
  const pathname = usePathname();
  const { customerId: returnedCustomerId } = useLocalSearchParams();

  function selectCustomer(nextCustomer) {
    if (nextCustomer && nextCustomer.id !== values.customerId) {
      const site = isCustomSite(values.site, customer) ? values.site : getDefaultSite(nextCustomer);
      setValues({ ...values, customerId: nextCustomer.id, site });
    }
  }

  const selectReturnedCustomer = useEffectEvent((customerId) => selectCustomer(getRecords().customers.get(customerId)));
  useEffect(() => selectReturnedCustomer(returnedCustomerId), [returnedCustomerId]);

  const addAction = {
    label: "New customer",
    onPress: (query) => openCreateForm(`/customers/new?returnTo=${pathname}&query=${encodeURIComponent(query)}`),
  };
  return (
    <>
      <PickerField
        label="Customer"
        icon="person-outline"
        placeholder="Choose a customer"
        text={customer?.name}
        error={error}
        isRequired
        onPress={openSheet}
      />
      <CustomerPickerSheet {...sheetProps} addAction={addAction} onSelect={selectCustomer} />
    </>
  );
}
