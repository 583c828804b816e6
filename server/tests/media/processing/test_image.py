import pytest
from PIL import Image, ImageCms

from marquee.media.processing.image import process_image
from tests.media.files import draw_picture, is_red_on_top, write_image

ROTATE_CLOCKWISE = 6


@pytest.mark.parametrize("file_name", ["a.jpg", "a.png", "a.heic", "a.webp", "a.gif", "a.tiff"])
def test_common_formats_become_jpeg(tmp_path, output_paths, file_name):
    process_image(write_image(tmp_path / file_name), output_paths)

    with Image.open(output_paths.file) as output:
        assert (output.format, output.size) == ("JPEG", (128, 64))


def test_large_image_is_reduced_to_2048_pixels(tmp_path, output_paths):
    process_image(write_image(tmp_path / "photo.jpg", size=(3000, 4000)), output_paths)

    with Image.open(output_paths.file) as output:
        assert output.size == (1536, 2048)


def test_thumbnail_is_smaller_than_the_image(tmp_path, output_paths):
    process_image(write_image(tmp_path / "photo.jpg", size=(2000, 1000)), output_paths)

    with Image.open(output_paths.poster) as poster:
        assert poster.size == (960, 480)


@pytest.mark.parametrize("file_name", ["photo.jpg", "photo.heic"])
def test_image_is_turned_upright(tmp_path, output_paths, file_name):
    process_image(write_image(tmp_path / file_name, orientation=ROTATE_CLOCKWISE), output_paths)

    with Image.open(output_paths.file) as output:
        assert output.size == (64, 128)
        assert is_red_on_top(output)


@pytest.mark.parametrize("variant", ["file", "poster"])
def test_location_and_file_name_are_removed(tmp_path, output_paths, variant):
    process_image(write_image(tmp_path / "photo.jpg"), output_paths)

    with Image.open(getattr(output_paths, variant)) as output:
        assert {"exif", "xmp", "comment"}.isdisjoint(output.info)


def test_color_profile_is_kept(tmp_path, output_paths):
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    draw_picture((128, 64)).save(tmp_path / "painting.jpg", icc_profile=icc_profile)

    process_image(tmp_path / "painting.jpg", output_paths)

    with Image.open(output_paths.file) as output:
        assert output.info["icc_profile"] == icc_profile


def test_transparency_becomes_white(tmp_path, output_paths):
    Image.new("RGBA", (8, 8), (0, 0, 0, 0)).save(tmp_path / "sketch.png")

    process_image(tmp_path / "sketch.png", output_paths)

    with Image.open(output_paths.file) as output:
        assert output.getpixel((4, 4)) == (255, 255, 255)


def test_16_bit_scan_keeps_its_gray(tmp_path, output_paths):
    Image.new("I;16", (8, 8), 128 * 256).save(tmp_path / "scan.png")

    process_image(tmp_path / "scan.png", output_paths)

    with Image.open(output_paths.file) as output:
        assert output.getpixel((4, 4)) == (128, 128, 128)
