import { View } from "react-native";

import { useFormatter } from "@/adapters/useFormatter";
import { Banner } from "@/components/Banner";
import { BusinessAddressField, OwnerRateField, PaymentDetailsField } from "@/components/fields/BusinessFields";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useForm } from "@/components/forms/useForm";
import { Columns } from "@/components/layout/Columns";
import { closeScreen } from "@/components/layout/navigation";
import { showToast } from "@/components/overlays/toast";
import { Text } from "@/components/Text";
import { useBusiness } from "@/store/records";
import { useBusinessUpdate } from "@/store/useBusinessUpdate";

import { buildFormValues, businessSchema } from "./businessSchema";
import { LogoCard } from "./LogoCard";
import { NumberingRows } from "./NumberingRows";
import { OptionField } from "./OptionField";
import { COUNTRY_OPTIONS, CURRENCY_OPTIONS, TIME_ZONE_OPTIONS } from "./profileOptions";

export function BusinessProfileScreen() {
  const updateBusiness = useBusinessUpdate();
  const initialValues = buildFormValues(useBusiness(), useFormatter());

  async function saveProfile(_, changedValues) {
    await updateBusiness(changedValues);
    showToast("Profile saved");
    closeScreen();
  }

  const form = useForm({ initialValues, schema: businessSchema, onSubmit: saveProfile });
  return (
    <FormScreen form={form} title="Business profile" submitLabel="Save profile">
      <LogoCard />
      <LetterheadFields />
      <FieldSection title="Prices">
        <PriceFields currency={form.values.currency} previousCurrency={form.initialValues.currency} />
      </FieldSection>
      <FieldSection title="Getting paid">
        <TextField
          name="paymentTermDays"
          label="Invoices are due after"
          icon="hourglass-outline"
          keyboard="integer"
          suffix="days"
        />
        <PaymentDetailsField />
      </FieldSection>
      <FieldSection title="Numbering">
        <NumberingRows />
      </FieldSection>
      <FieldSection title="Region">
        <RegionFields />
      </FieldSection>
    </FormScreen>
  );
}

function FieldSection({ title, children }) {
  return (
    <View className="mt-2 gap-3 border-t border-border pt-4">
      <Text variant="figure" role="heading" className="px-0.5">
        {title}
      </Text>
      {children}
    </View>
  );
}

function LetterheadFields() {
  return (
    <>
      <TextField name="name" label="Business name" icon="business-outline" keyboard="name" isRequired />
      <BusinessAddressField />
      <TextField
        name="phone"
        label="Phone"
        icon="call-outline"
        keyboard="phone"
        autoComplete="tel"
        placeholder="Mobile or landline"
      />
      <TextField
        name="email"
        label="E-mail"
        icon="mail-outline"
        keyboard="email"
        autoComplete="email"
        placeholder="office@example.com"
      />
      <TextField
        name="taxId"
        label="Tax ID"
        icon="document-text-outline"
        keyboard="code"
        placeholder="VAT or tax number"
      />
    </>
  );
}

function PriceFields({ currency, previousCurrency }) {
  return (
    <>
      <OptionField
        name="currency"
        label="Currency"
        icon="cash-outline"
        searchLabel="Search currencies"
        options={CURRENCY_OPTIONS}
      />
      {currency !== previousCurrency && (
        <Banner
          message={`Nothing is converted: a rate or price of 50 ${previousCurrency} becomes 50 ${currency}. Existing quotes and invoices keep their currency.`}
        />
      )}
      <OwnerRateField suffix={currency} hint="For your own hours, before margin and VAT." />
      <Columns>
        <TextField
          name="defaultMarginPct"
          label="Default margin"
          keyboard="decimal"
          suffix="%"
          hint="Added to your prices."
        />
        <TextField name="defaultVatPct" label="VAT rate" keyboard="decimal" suffix="%" hint="0 for no VAT." />
      </Columns>
    </>
  );
}

function RegionFields() {
  return (
    <>
      <OptionField
        name="countryCode"
        label="Country"
        icon="flag-outline"
        searchLabel="Search countries"
        options={COUNTRY_OPTIONS}
        hint="For phone numbers without a country code."
      />
      <OptionField
        name="timeZone"
        label="Time zone"
        icon="globe-outline"
        searchLabel="Search by city or country"
        options={TIME_ZONE_OPTIONS}
        hint="Sets when your day and month begin, for reminders and revenue."
      />
    </>
  );
}
