from io import BytesIO

from PIL import Image


def encode_image(image_format="PNG", size=(64, 64), mode="RGB", **options):
    buffer = BytesIO()
    Image.new(mode, size).save(buffer, image_format, **options)
    return buffer.getvalue()


PNG_CONTENT = encode_image()
