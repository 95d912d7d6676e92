"""Builds a minimal database in the MaxMind DB format, version 2."""

from typing import NamedTuple

METADATA_MARKER = b"\xab\xcd\xefMaxMind.com"
DATA_SEPARATOR = bytes(16)
STRING, UINT16, UINT32, MAP, UINT64, ARRAY = 2, 5, 6, 7, 9, 11


class Integer(NamedTuple):
    field_type: int
    value: int


def encode_header(field_type, size):
    if field_type <= MAP:
        return bytes([field_type << 5 | size])
    return bytes([size, field_type - MAP])


def encode_field(field):
    match field:
        case Integer(field_type, value):
            return encode_header(field_type, 1) + bytes([value])
        case str():
            return encode_header(STRING, len(field)) + field.encode()
        case list():
            return encode_header(ARRAY, len(field)) + b"".join(map(encode_field, field))
        case dict():
            pairs = (encode_field(key) + encode_field(value) for key, value in field.items())
            return encode_header(MAP, len(field)) + b"".join(pairs)


def create_mmdb(record):
    """Return an IPv4 database that maps 128.0.0.0/1 to `record` and has no other network."""
    node_count = 1
    no_data_pointer = node_count.to_bytes(3)
    record_pointer = (node_count + len(DATA_SEPARATOR)).to_bytes(3)
    metadata = {
        "binary_format_major_version": Integer(UINT16, 2),
        "binary_format_minor_version": Integer(UINT16, 0),
        "build_epoch": Integer(UINT64, 1),
        "database_type": "Test-Country",
        "description": {"en": "Test"},
        "ip_version": Integer(UINT16, 4),
        "languages": ["en"],
        "node_count": Integer(UINT32, node_count),
        "record_size": Integer(UINT16, 24),
    }
    search_tree = no_data_pointer + record_pointer
    return b"".join(
        [search_tree, DATA_SEPARATOR, encode_field(record), METADATA_MARKER, encode_field(metadata)]
    )
