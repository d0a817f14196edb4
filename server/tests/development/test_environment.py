from dev.environment import Ports, create_environment


def test_dev_host_is_used_in_the_urls(monkeypatch, tmp_path):
    monkeypatch.setenv("DEV_HOST", "127.0.0.2")
    environment = create_environment("postgresql://localhost/maydan", Ports(1, 2, 3), tmp_path)
    assert environment["PUBLIC_URL"] == "http://127.0.0.2:1"
    assert environment["PAYMENT_GATEWAY__URL"] == "http://127.0.0.2:2/gateway"
