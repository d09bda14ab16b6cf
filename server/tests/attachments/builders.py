"""Builds small files of the formats that agencies publish."""

import struct
import subprocess
import zlib
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.fakes.attachments import build_zip

OFFICE_SCHEMAS = "http://schemas.openxmlformats.org"
RELATIONSHIP_TYPES = f"{OFFICE_SCHEMAS}/officeDocument/2006/relationships"
LINK_FIELD_COMMANDS = ("INCLUDEPICTURE", "INCLUDETEXT")
ODF_SCHEMAS = "urn:oasis:names:tc:opendocument:xmlns"


def build_rar(contents_by_name):
    """Return a RAR 4 archive that stores its files without compression."""

    def build_block(block_type, flags, body):
        header = struct.pack("<BHH", block_type, flags, len(body) + 7) + body
        return struct.pack("<H", zlib.crc32(header) & 0xFFFF) + header

    archive = b"Rar!\x1a\x07\x00" + build_block(0x73, 0, bytes(6))
    for name, content in contents_by_name.items():
        fields = (len(content), len(content), 3, zlib.crc32(content), 0, 20, 0x30, len(name))
        body = struct.pack("<IIBIIBBHI", *fields, 0o100644) + name.encode()
        archive += build_block(0x74, 0x8000, body) + content
    return archive + build_block(0x7B, 0, b"")


def build_7z(contents_by_name):
    with TemporaryDirectory() as directory:
        for name, content in contents_by_name.items():
            Path(directory, name).write_bytes(content)
        command = ["bsdtar", "--format", "7zip", "-cf", "out.7z", *contents_by_name]
        subprocess.run(command, cwd=directory, env={"LC_ALL": "C.UTF-8"}, check=True)
        return Path(directory, "out.7z").read_bytes()


def build_relationships(relationships):
    namespace = f"{OFFICE_SCHEMAS}/package/2006/relationships"
    return f'<Relationships xmlns="{namespace}">{relationships}</Relationships>'


def build_docx(text, linked_urls=()):
    """Return a document with `text`, and images and fields linked to each of `linked_urls`."""
    images = "".join(
        f'<w:r><w:pict><v:shape style="width:90pt;height:90pt"><v:imagedata r:id="link{index}"/>'
        "</v:shape></w:pict></w:r>"
        f'<w:r><w:drawing><wp:inline><wp:extent cx="900000" cy="900000"/><wp:docPr id="{index + 1}"'
        f' name="image"/><a:graphic><a:graphicData uri="{OFFICE_SCHEMAS}/drawingml/2006/picture">'
        f'<pic:pic><pic:blipFill><a:blip r:link="link{index}"/></pic:blipFill><pic:spPr/></pic:pic>'
        "</a:graphicData></a:graphic></wp:inline></w:drawing></w:r>"
        for index in range(len(linked_urls))
    )
    fields = "".join(
        f"<w:fldSimple w:instr='{command} \"{url}\" \\d'><w:r><w:t/></w:r></w:fldSimple>"
        for url in linked_urls
        for command in LINK_FIELD_COMMANDS
    )
    links = "".join(
        f'<Relationship Id="link{index}" Type="{RELATIONSHIP_TYPES}/image" Target="{url}"'
        ' TargetMode="External"/>'
        for index, url in enumerate(linked_urls)
    )
    parts = {
        "word/document.xml": (
            f'<w:document xmlns:w="{OFFICE_SCHEMAS}/wordprocessingml/2006/main"'
            f' xmlns:wp="{OFFICE_SCHEMAS}/drawingml/2006/wordprocessingDrawing"'
            f' xmlns:a="{OFFICE_SCHEMAS}/drawingml/2006/main"'
            f' xmlns:pic="{OFFICE_SCHEMAS}/drawingml/2006/picture"'
            f' xmlns:r="{RELATIONSHIP_TYPES}" xmlns:v="urn:schemas-microsoft-com:vml">'
            f"<w:body><w:p><w:r><w:t>{text}</w:t></w:r>{images}{fields}</w:p>"
            "</w:body></w:document>"
        ),
        "word/_rels/document.xml.rels": build_relationships(links),
        "_rels/.rels": build_relationships(
            f'<Relationship Id="main" Type="{RELATIONSHIP_TYPES}/officeDocument"'
            ' Target="word/document.xml"/>'
        ),
        "[Content_Types].xml": (
            f'<Types xmlns="{OFFICE_SCHEMAS}/package/2006/content-types"><Default Extension="rels"'
            ' ContentType="application/vnd.openxmlformats-package.relationships+xml"/>'
            '<Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-'
            'officedocument.wordprocessingml.document.main+xml"/></Types>'
        ),
    }
    return build_zip({name: part.encode() for name, part in parts.items()})


def build_odt(text, linked_urls=()):
    """Return a document with `text`, and an image, a frame and a section linked from each URL."""
    frame = '<draw:frame text:anchor-type="as-char" svg:width="3cm" svg:height="3cm">'
    links = "".join(
        f'<text:p>{frame}<draw:image xlink:href="{url}"/></draw:frame>'
        f'{frame}<draw:floating-frame xlink:href="{url}"/></draw:frame>'
        f'{frame}<draw:object xlink:href="{url}"/></draw:frame></text:p>'
        f'<text:section text:name="section{index}"><text:section-source xlink:href="{url}"/>'
        "<text:p/></text:section>"
        for index, url in enumerate(linked_urls)
    )
    media_type = "application/vnd.oasis.opendocument.text"
    parts = {
        "mimetype": media_type,
        "content.xml": (
            f'<office:document-content xmlns:office="{ODF_SCHEMAS}:office:1.0"'
            f' xmlns:text="{ODF_SCHEMAS}:text:1.0" xmlns:draw="{ODF_SCHEMAS}:drawing:1.0"'
            f' xmlns:svg="{ODF_SCHEMAS}:svg-compatible:1.0"'
            ' xmlns:xlink="http://www.w3.org/1999/xlink"><office:body><office:text>'
            f"<text:p>{text}</text:p>{links}</office:text></office:body></office:document-content>"
        ),
        "META-INF/manifest.xml": (
            f'<manifest:manifest xmlns:manifest="{ODF_SCHEMAS}:manifest:1.0">'
            f'<manifest:file-entry manifest:full-path="/" manifest:media-type="{media_type}"/>'
            '<manifest:file-entry manifest:full-path="content.xml" manifest:media-type="text/xml"/>'
            "</manifest:manifest>"
        ),
    }
    return build_zip({name: part.encode() for name, part in parts.items()})


def build_rtf(text, linked_urls=()):
    fields = "".join(
        rf'{{\field{{\*\fldinst {command} "{url}" \\d}}{{\fldrslt }}}}'
        for url in linked_urls
        for command in LINK_FIELD_COMMANDS
    )
    return rf"{{\rtf1\ansi\ansicpg1252 {text}\par {fields}}}".encode("cp1252")


def build_html(text, linked_urls=()):
    links = "".join(
        f'<link rel="stylesheet" href="{url}"><img src="{url}"><iframe src="{url}"></iframe>'
        f'<table background="{url}"><tr><td style="background: url({url})"></td></tr></table>'
        for url in linked_urls
    )
    return f"<html><body><p>{text}</p>{links}</body></html>".encode("cp1252")


def build_doc(text, linked_urls=()):
    """Return the document of `build_odt` as saved by LibreOffice, which requests the URLs."""
    with TemporaryDirectory() as directory:
        Path(directory, "document.odt").write_bytes(build_odt(text, linked_urls))
        profile_option = f"-env:UserInstallation={Path(directory, 'profile').as_uri()}"
        command = ["soffice", profile_option, "--headless", "--convert-to", "doc", "document.odt"]
        subprocess.run(command, cwd=directory, capture_output=True, check=True)
        return Path(directory, "document.doc").read_bytes()
