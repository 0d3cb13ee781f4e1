import pytest

from denkas.safety.places import is_private_place


@pytest.mark.parametrize(
    "place_name",
    ["Evim", "BİZİM EV", "Ayşe'nin evi", "Gül Apt. Daire 5", "Otel odası", "My place", "Home"],
)
def test_is_private_place_home_is_private(place_name):
    assert is_private_place(place_name)


@pytest.mark.parametrize(
    "place_name",
    ["Boş otopark", "Sanayideki depo", "Mezarlığın yanı", "Köprü altı", "Abandoned factory"],
)
def test_is_private_place_isolated_place_is_private(place_name):
    assert is_private_place(place_name)


@pytest.mark.parametrize(
    "place_name",
    ["Metronun arkasındaki evim", "AVM'nin yanındaki ıssız sokak", "Meydandaki dairem"],
)
def test_is_private_place_public_landmark_beside_a_private_place_is_private(place_name):
    assert is_private_place(place_name)


@pytest.mark.parametrize(
    "place_name",
    [
        "Ev Yemekleri Lokantası",
        "Öğretmenevi",
        "Polis Evi",
        "Evlendirme Dairesi",
        "Vergi Dairesi önü",
        "English Home",
        "Coffee House",
        "Bodrum Marina",
        "Atatürk Orman Çiftliği",
        "Kadıköy İskelesi",
    ],
)
def test_is_private_place_public_venue_is_not_private(place_name):
    assert not is_private_place(place_name)
