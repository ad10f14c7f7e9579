import { render, screen } from "@testing-library/react-native";

import { PdfPreview } from "./PdfPreview";

jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

function renderWebView() {
  render(<PdfPreview html="<p>Invoice</p>" />);
  return screen.getByLabelText("PDF preview");
}

test("shows the HTML with JavaScript disabled", () => {
  expect(renderWebView().props).toMatchObject({ source: { html: "<p>Invoice</p>" }, javaScriptEnabled: false });
});

test.each([
  ["about:blank", true],
  ["https://example.com/", false],
  ["tel:03023125011", false],
])("answers a load request for %s with %j", (url, expected) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});
