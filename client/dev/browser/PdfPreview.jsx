import { useState } from "react";
import { View } from "react-native";

import { PREVIEW_PAGE } from "@/domain/pdf/styles";

export function PdfPreview({ html }) {
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  // An iframe ignores the viewport tag that fits the page to a WebView.
  const scale = layout.width / PREVIEW_PAGE.width;

  return (
    <View style={{ flex: 1, overflow: "hidden" }} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          title="PDF preview"
          sandbox="allow-same-origin"
          srcDoc={html}
          style={{
            position: "absolute",
            width: PREVIEW_PAGE.width,
            height: layout.height / scale,
            border: 0,
            transform: `scale(${scale})`,
            transformOrigin: "top left",
          }}
        />
      )}
    </View>
  );
}
