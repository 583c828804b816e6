"""Small generated media files."""

from fractions import Fraction
from io import BytesIO
from pathlib import Path

import av
import pikepdf
from PIL import Image
from PIL.ExifTags import GPS, IFD, Base

LOCATION = "+30.2672-097.7431/"
SAMPLE_RATE = 44_100
HLG_TRANSFER = 18
BT2020 = 9
RED = (255, 0, 0)
BLUE = (0, 0, 255)


def draw_picture(size: tuple[int, int]) -> Image.Image:
    """Return a picture that is red on the left and blue on the right, to reveal rotations."""
    picture = Image.new("RGB", size, BLUE)
    picture.paste(RED, (0, 0, size[0] // 2, size[1]))
    return picture


def is_red_on_top(picture: Image.Image) -> bool:
    top_right = picture.convert("RGB").getpixel((picture.width * 3 // 4, picture.height // 4))
    bottom_left = picture.convert("RGB").getpixel((picture.width // 4, picture.height * 3 // 4))
    return top_right[0] > top_right[2] and bottom_left[2] > bottom_left[0]


def write_silence(container, stream, duration_seconds: float) -> None:
    frame = av.AudioFrame(format="s16", layout="mono", samples=int(SAMPLE_RATE * duration_seconds))
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    container.mux(stream.encode(frame))
    container.mux(stream.encode(None))


def write_video(
    path: Path,
    *,
    codec: str = "libx264",
    audio_codec: str | None = "aac",
    size: tuple[int, int] = (128, 64),
    duration_seconds: int = 2,
    frame_rate: int | Fraction = 5,
    rotation: int = 0,
    is_hdr: bool = False,
    container_options: dict[str, str] | None = None,
) -> Path:
    with av.open(path, "w", container_options=container_options) as container:
        container.metadata.update(location=LOCATION, title=path.name)
        options = {"x265-params": "log-level=none"} if codec == "libx265" else {}
        stream = container.add_stream(codec, frame_rate, options)
        encoder = stream.codec_context
        encoder.width, encoder.height = size
        if is_hdr:
            encoder.pix_fmt = "yuv420p10le"
            encoder.color_trc = HLG_TRANSFER
            encoder.color_primaries = encoder.colorspace = BT2020
        if rotation:
            stream.set_display_rotation(rotation)
        audio_stream = audio_codec and container.add_stream(audio_codec, layout="mono")

        for _ in range(int(duration_seconds * frame_rate)):
            container.mux(stream.encode(av.VideoFrame.from_image(draw_picture(size))))
        container.mux(stream.encode(None))
        if audio_stream:
            write_silence(container, audio_stream, duration_seconds)
    return path


def write_audio(
    path: Path, *, codec: str = "libmp3lame", container_options: dict[str, str] | None = None
) -> Path:
    with av.open(path, "w", container_options=container_options) as container:
        container.metadata.update(location=LOCATION, title=path.name)
        write_silence(container, container.add_stream(codec, layout="mono"), duration_seconds=3)
    return path


def write_image(path: Path, *, size: tuple[int, int] = (128, 64), orientation: int = 1) -> Path:
    exif = Image.Exif()
    exif[Base.Orientation] = orientation
    exif[IFD.GPSInfo] = {GPS.GPSLatitudeRef: "N", GPS.GPSLatitude: (30, 16, 2)}
    draw_picture(size).save(path, exif=exif.tobytes(), comment=path.name)
    return path


def write_pdf(path: Path, *, password: str | None = None, photo_path: Path | None = None) -> Path:
    with pikepdf.new() as pdf:
        page = pdf.add_blank_page()
        pdf.docinfo["/Title"] = path.name
        pdf.Root.OpenAction = pikepdf.Dictionary(S=pikepdf.Name.JavaScript, JS="app.alert(1)")
        if photo_path:
            photo = pdf.make_stream(
                photo_path.read_bytes(), Subtype=pikepdf.Name.Image, Filter=pikepdf.Name.DCTDecode
            )
            page.add_resource(photo, pikepdf.Name.XObject, pikepdf.Name.Photo)
        pdf.save(path, encryption=password and pikepdf.Encryption(user=password, owner=password))
    return path


def truncate_file(path: Path, fraction: float = 0.7) -> Path:
    content = path.read_bytes()
    path.write_bytes(content[: int(len(content) * fraction)])
    return path


def encode_jpeg() -> bytes:
    output = BytesIO()
    draw_picture((128, 64)).save(output, "JPEG")
    return output.getvalue()
