from io import BytesIO

import pikepdf
from PIL import Image

from marquee.media.processing.document import process_document
from tests.media.files import write_image, write_pdf


def test_pages_are_kept(tmp_path, output_paths):
    process_document(write_pdf(tmp_path / "script.pdf"), output_paths)

    with pikepdf.open(output_paths.file) as output:
        assert len(output.pages) == 1


def test_original_file_name_is_removed(tmp_path, output_paths):
    process_document(write_pdf(tmp_path / "script.pdf"), output_paths)

    assert b"script.pdf" not in output_paths.file.read_bytes()


def test_javascript_is_removed(tmp_path, output_paths):
    process_document(write_pdf(tmp_path / "script.pdf"), output_paths)

    with pikepdf.open(output_paths.file) as output:
        assert "/OpenAction" not in output.Root


def test_location_of_an_embedded_photo_is_removed(tmp_path, output_paths):
    source_path = write_pdf(tmp_path / "portfolio.pdf", photo_path=write_image(tmp_path / "a.jpg"))

    process_document(source_path, output_paths)

    with pikepdf.open(output_paths.file) as output:
        photo_content = output.pages[0].Resources.XObject.Photo.read_raw_bytes()
    assert Image.open(BytesIO(photo_content)).getexif() == {}
