"""Photos and artwork to upright JPEG without metadata."""

from pathlib import Path

from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from marquee.catalog.limits import LIMITS
from marquee.media.processing.results import OutputPaths, ProcessedMedia, UnusableMediaError
from marquee.models.media import MediaFailureReason

ALLOWED_FORMATS = ("JPEG", "PNG", "HEIF", "AVIF", "WEBP", "GIF", "TIFF", "BMP")
MAX_IMAGE_EDGE_PIXELS = 2048
POSTER_EDGE_PIXELS = 960
IMAGE_QUALITY = 88
POSTER_QUALITY = 80

register_heif_opener()
# Pillow's own limit is lower than LIMITS.image_pixels, which `read_image` enforces.
Image.MAX_IMAGE_PIXELS = None


def process_image(source_path: Path, output_paths: OutputPaths) -> ProcessedMedia:
    image = read_image(source_path)
    write_jpeg(image, output_paths.file, IMAGE_QUALITY)
    write_poster(image, output_paths.poster)
    return ProcessedMedia()


def write_poster(image: Image.Image, poster_path: Path) -> None:
    poster = image.copy()
    poster.thumbnail((POSTER_EDGE_PIXELS, POSTER_EDGE_PIXELS))
    write_jpeg(poster, poster_path, POSTER_QUALITY)


def write_jpeg(image: Image.Image, output_path: Path, quality: int) -> None:
    icc_profile = image.info.get("icc_profile")
    image.save(output_path, "JPEG", quality=quality, progressive=True, icc_profile=icc_profile)


def read_image(source_path: Path) -> Image.Image:
    """Return the image upright, resized and in RGB, with its color profile as the only metadata."""
    max_size = (MAX_IMAGE_EDGE_PIXELS, MAX_IMAGE_EDGE_PIXELS)
    try:
        with Image.open(source_path, formats=ALLOWED_FORMATS) as source:
            if source.width * source.height > LIMITS.image_pixels:
                raise UnusableMediaError(
                    MediaFailureReason.TOO_MANY_PIXELS,
                    f"source is {source.size}; the limit is {LIMITS.image_pixels} pixels",
                )
            # A JPEG then decodes at a fraction of its size, which saves time and memory.
            source.draft("RGB", max_size)
            image = convert_to_rgb(source)
            image.thumbnail(max_size, Image.Resampling.LANCZOS)
            ImageOps.exif_transpose(image, in_place=True)
            has_rgb_profile = source.mode in ("RGB", "RGBA", "P")
            image.info = {
                "icc_profile": source.info.get("icc_profile") if has_rgb_profile else None
            }
            return image
    except UnidentifiedImageError as error:
        raise UnusableMediaError(MediaFailureReason.WRONG_TYPE, "source is not an image") from error
    # Pillow's decoders and libheif report damaged data with all of these types.
    except (OSError, EOFError, RuntimeError, SyntaxError, ValueError) as error:
        raise UnusableMediaError(
            MediaFailureReason.UNREADABLE, f"Pillow cannot decode source: {error}"
        ) from error


def convert_to_rgb(source: Image.Image) -> Image.Image:
    if source.mode == "I;16":
        # `convert` clips 16-bit values to 255, which would turn a scanned drawing white.
        return source.point(lambda value: value / 256).convert("RGB")
    if not source.has_transparency_data:
        return source.convert("RGB")
    foreground = source.convert("RGBA")
    image = Image.new("RGB", source.size, "white")
    image.paste(foreground, mask=foreground)
    image.info = foreground.info
    return image
