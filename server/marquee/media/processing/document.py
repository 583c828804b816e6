"""PDFs, rewritten without metadata, scripts or attachments."""

from io import BytesIO
from pathlib import Path

import pikepdf
from pikepdf.sanitize import Sanitizer
from PIL import Image
from PIL.ExifTags import IFD

from marquee.catalog.limits import LIMITS
from marquee.media.processing.results import OutputPaths, ProcessedMedia, UnusableMediaError
from marquee.models.media import MediaFailureReason

# Readers look for the header and the end marker within this distance of each end of the file.
MARKER_WINDOW_BYTES = 1024
SANITIZER = (
    Sanitizer()
    .remove_javascript()
    .remove_attachments()
    .remove_external_access()
    .remove_multimedia()
    .remove_private_app_data()
)


def process_document(source_path: Path, output_paths: OutputPaths) -> ProcessedMedia:
    content = source_path.read_bytes()
    if b"%PDF-" not in content[:MARKER_WINDOW_BYTES]:
        raise UnusableMediaError(MediaFailureReason.WRONG_TYPE, "source has no PDF header")
    # qpdf would otherwise repair a truncated file into one with missing pages.
    if b"%%EOF" not in content.rstrip(b"\0")[-MARKER_WINDOW_BYTES:]:
        raise UnusableMediaError(MediaFailureReason.UNREADABLE, "source has no PDF end marker")

    try:
        with pikepdf.open(BytesIO(content)) as pdf:
            if len(pdf.pages) == 0:
                raise UnusableMediaError(MediaFailureReason.EMPTY, "source has no pages")
            SANITIZER.apply(pdf)
            remove_metadata(pdf)
            pdf.save(output_paths.file, linearize=True)
    except pikepdf.PasswordError as error:
        raise UnusableMediaError(
            MediaFailureReason.PASSWORD_PROTECTED, "source requires a password"
        ) from error
    except pikepdf.PdfError as error:
        raise UnusableMediaError(
            MediaFailureReason.UNREADABLE, f"qpdf cannot read source: {error}"
        ) from error
    return ProcessedMedia()


def remove_metadata(pdf: pikepdf.Pdf) -> None:
    """Remove the author, the original file name and the location tags of embedded photos."""
    del pdf.docinfo
    for pdf_object in pdf.objects:
        if isinstance(pdf_object, pikepdf.Dictionary | pikepdf.Stream):
            if "/Metadata" in pdf_object:
                del pdf_object["/Metadata"]
            if isinstance(pdf_object, pikepdf.Stream) and is_jpeg_stream(pdf_object):
                remove_photo_location(pdf_object)


def is_jpeg_stream(stream: pikepdf.Stream) -> bool:
    return stream.get("/Filter") in (pikepdf.Name.DCTDecode, [pikepdf.Name.DCTDecode])


def remove_photo_location(stream: pikepdf.Stream) -> None:
    """Encode the JPEG in `stream` again, with its own quantization tables, if it has GPS tags."""
    output = BytesIO()
    try:
        with Image.open(BytesIO(stream.read_raw_bytes()), formats=["JPEG"]) as photo:
            if IFD.GPSInfo not in photo.getexif():
                return
            if photo.width * photo.height > LIMITS.image_pixels:
                raise UnusableMediaError(
                    MediaFailureReason.TOO_MANY_PIXELS, f"embedded photo is {photo.size}"
                )
            photo.save(output, "JPEG", quality="keep", xmp=b"")
    except OSError as error:
        raise UnusableMediaError(
            MediaFailureReason.UNREADABLE, f"Pillow cannot decode an embedded photo: {error}"
        ) from error
    stream.write(output.getvalue(), filter=pikepdf.Name.DCTDecode)
