import { act, renderHook } from "@testing-library/react-native";
import { object } from "yup";

import { AdaptersContext } from "@/adapters/AdaptersContext";
import { centsSchema } from "@/domain/validation";

import { useForm } from "./useForm";

test.each([
  ["de-DE", { price: "Use up to two decimals, or write 1659." }],
  ["en-GB", {}],
])("validates the price 1,659 by the decimal separator of %s", async (languageTag, expectedErrors) => {
  const wrapper = ({ children }) => <AdaptersContext value={{ locale: { languageTag } }}>{children}</AdaptersContext>;
  const options = { initialValues: { price: "1,659" }, schema: object({ price: centsSchema }), onSubmit: jest.fn() };
  const { result } = renderHook(() => useForm(options), { wrapper });

  await act(() => result.current.submitForm());

  expect(result.current.errors).toEqual(expectedErrors);
});
