import { useFormikContext } from "formik";

import { FilterChips } from "@/components/FilterChips";
import { Field } from "@/components/forms/Field";
import { TextField } from "@/components/forms/TextField";
import { isSameSite, listSiteOptions } from "@/domain/jobs/jobSites";
import { useRecord } from "@/store/records";

/** The site's address and access note, with a chip for each of the customer's sites that fills in both. */
export function SiteFields() {
  const { values, setFieldValue } = useFormikContext();
  const options = listSiteOptions(useRecord("customers", values.customerId));
  const selectedIndex = options.findIndex(({ site }) => isSameSite(site, values.site));
  const hasOtherOptions = options.some((_, index) => index !== selectedIndex);

  return (
    <>
      {hasOtherOptions && (
        <Field label="Customer's sites">
          <FilterChips
            label="Customer's sites"
            options={options.map(({ label }, index) => ({ value: index, label }))}
            value={selectedIndex}
            onChange={(index) => setFieldValue("site", options[index].site)}
          />
        </Field>
      )}
      <TextField
        name="site.address"
        label="Site address"
        icon="location-outline"
        keyboard="name"
        lineCount={2}
        placeholder="Street, postcode, town"
      />
      <TextField
        name="site.accessNote"
        label="Access note"
        icon="key-outline"
        lineCount={2}
        placeholder="Gate code, keys, parking"
      />
    </>
  );
}
