import { useState } from "react";
import { Photo } from "./Photo";

/** A picture's thumbnail, uncropped, since a poster carries text to its edges. */
export function WholePhoto({ url }: { url: string }) {
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <Photo
      thumb
      url={url}
      fit="contain"
      className="max-h-[26rem] w-full rounded-md"
      style={{ aspectRatio }}
      onLoad={({ source }) => setAspectRatio(source.width / source.height || 1)}
    />
  );
}
