import { useState } from "react";
import { View } from "react-native";

const PAGE_WIDTH_PX = 794;

export function PdfPreview({ html }) {
  const [layout, setLayout] = useState({ width: 0, height: 0 });
  // An iframe ignores the viewport tag that fits the page to a WebView.
  const scale = layout.width / PAGE_WIDTH_PX;

  return (
    <View style={{ flex: 1, overflow: "hidden" }} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          title="PDF preview"
          sandbox="allow-same-origin"
          srcDoc={html}
          style={{
            position: "absolute",
            width: PAGE_WIDTH_PX,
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
