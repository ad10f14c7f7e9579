import { WebView } from "react-native-webview";

// WebView passes a URL outside its whitelist to the system browser, so all origins go to `isInlineDocument` instead.
const ALL_ORIGINS = ["*"];

function isInlineDocument({ url }) {
  return url === "about:blank";
}

/** Shows the HTML that the PDF is printed from, because Android's WebView cannot display a PDF. */
export function PdfPreview({ html }) {
  return (
    <WebView
      accessibilityLabel="PDF preview"
      source={{ html }}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isInlineDocument}
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls
      textZoom={100}
      style={{ backgroundColor: "transparent" }}
    />
  );
}
