"""Add the first categories."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

COLUMN_NAMES = ("id", "name_tr", "name_en", "icon", "sort_order", "active")
CATEGORIES = [
    ("electronics", "Elektronik", "Electronics", "laptop-outline"),
    ("phones", "Telefon ve Tablet", "Phones & Tablets", "phone-portrait-outline"),
    ("games", "Oyun ve Konsol", "Games & Consoles", "game-controller-outline"),
    ("furniture", "Mobilya", "Furniture", "bed-outline"),
    ("home", "Ev ve Yaşam", "Home & Living", "home-outline"),
    ("appliances", "Ev Aletleri", "Appliances", "flash-outline"),
    ("clothing", "Giyim ve Ayakkabı", "Clothing & Shoes", "shirt-outline"),
    ("accessories", "Çanta ve Aksesuar", "Bags & Accessories", "bag-handle-outline"),
    ("baby", "Anne ve Bebek", "Baby & Kids", "happy-outline"),
    ("toys", "Oyuncak", "Toys", "extension-puzzle-outline"),
    ("books", "Kitap", "Books", "book-outline"),
    ("instruments", "Müzik Aletleri", "Musical Instruments", "musical-notes-outline"),
    ("sports", "Spor ve Outdoor", "Sports & Outdoors", "basketball-outline"),
    ("bikes", "Bisiklet ve Scooter", "Bikes & Scooters", "bicycle-outline"),
    ("hobbies", "Hobi ve Koleksiyon", "Hobbies & Collectibles", "color-palette-outline"),
    ("garden", "Bahçe ve El Aletleri", "Garden & Tools", "leaf-outline"),
    ("other", "Diğer", "Other", "shapes-outline"),
]


def upgrade() -> None:
    table = sa.table("categories", *map(sa.column, COLUMN_NAMES))
    rows = [(*category, index, True) for index, category in enumerate(CATEGORIES)]
    op.execute(table.insert().values(rows))
