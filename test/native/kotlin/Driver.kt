// Runs the commands of ../support/trackerDriver.ts against the plain Kotlin of the module.
package expo.modules.beacon.core

import java.util.HexFormat

private class Driver {
    private val device = FakeDevice()
    private val notifications = mutableListOf<String>()
    private var changeCount = 0
    private var checkCount = 0
    private var monitor = createMonitor()

    /** The beacons that a running scan receives once a second. */
    private var liveBeacons = emptyList<Sighting>()

    fun runCommand(command: String, arguments: List<String>) {
        when (command) {
            "setRegions" -> monitor.replaceRegions(arguments.map(::parseSpec))
            "report" -> Unit
            "fail" -> monitor.handleScanFailure(arguments[0])
            "hear" -> deliverBatch(arguments.map(::parseBeacon))
            "receive" -> monitor.addSightings(arguments.map(::parseBeacon))
            "setLiveBeacons" -> liveBeacons = arguments.map(::parseBeacon)
            "wait" -> advanceTime(arguments[0].toInt(), runsChecks = true)
            "doze" -> advanceTime(arguments[0].toInt(), runsChecks = false)
            "setBluetooth" -> setBluetooth(arguments[0].toBoolean())
            "setBluetoothUnnoticed" -> device.setBluetooth(arguments[0].toBoolean())
            "setStartFailure" -> device.startFailure = arguments.firstOrNull()
            "restart" -> monitor = createMonitor()
            "forceStop" -> device.forceStop()
            "reboot" -> device.reboot()
            "openApp" -> monitor.updateScan()
            "receiveBootBroadcast" -> monitor.restartScan()
            "acknowledge" -> acknowledgeEvents(arguments[0].toInt())
            "expect" -> printObservation()
            "parseRecord" -> printSighting(arguments[0])
            "createPrefix" -> printPrefix(arguments[0])
            else -> error("Unknown command: $command")
        }
    }

    private fun createMonitor(): RegionMonitor = RegionMonitor(
        scan = device,
        scheduler = device,
        store = device,
        clock = device.clock,
        onNotification = { notifications.add(it.message) },
        onChange = { changeCount++ },
    )

    private fun deliverBatch(sightings: List<Sighting>) {
        monitor.addSightings(sightings)
        monitor.checkRegions()
    }

    private fun advanceTime(secondCount: Int, runsChecks: Boolean) {
        repeat(secondCount) {
            device.nowMs += 1000
            if (runsChecks && device.takeDueCheck()) {
                checkCount++
                monitor.checkRegions()
            }
            for (beacon in liveBeacons) {
                if (beacon.uuid in device.scannedUuids) monitor.addSightings(listOf(beacon))
            }
        }
    }

    private fun setBluetooth(isOn: Boolean) {
        device.setBluetooth(isOn)
        monitor.restartScan()
    }

    private fun acknowledgeEvents(count: Int) {
        monitor.acknowledgeEvents(monitor.events.take(count).map { it.id }.toSet())
    }

    private fun parseSpec(text: String): RegionSpec {
        val fields = text.split(",")
        val filter = BeaconFilter(fields[1], fields[2].toIntOrNull(), fields[3].toIntOrNull())
        return RegionSpec(fields[0], filter, fields[4].toBoolean(), fields[5].toBoolean())
    }

    private fun parseBeacon(text: String): Sighting {
        val (uuid, major, minor, rssi) = text.split(",")
        return Sighting(uuid, MajorMinor(major.toInt(), minor.toInt()), rssi.toInt())
    }

    private fun printObservation() {
        val states = monitor.regions.associate { it.spec.id to it.state.value }
        val events = monitor.events.map {
            mapOf(
                "type" to it.type.value,
                "regionId" to it.regionId,
                "atSeconds" to it.at / 1000,
                "major" to it.beacon?.major,
                "minor" to it.beacon?.minor,
            )
        }
        val observation = mapOf(
            "states" to states,
            "events" to events,
            "notifications" to notifications,
            "scannedUuids" to device.scannedUuids.toList(),
            "startSeconds" to device.startTimesMs.map { it / 1000 },
            "saveCount" to device.saveCount,
            "checkCount" to checkCount,
            "changeCount" to changeCount,
        )
        println(toJson(observation))
    }

    private fun printSighting(recordHex: String) {
        val sighting = parseSighting(HexFormat.of().parseHex(recordHex), rssi = -60)
        println(toJson(sighting?.let { "${it.uuid} ${it.pair.major}/${it.pair.minor}" }))
    }

    private fun printPrefix(uuid: String) {
        println(toJson(HexFormat.of().formatHex(createManufacturerDataPrefix(uuid))))
    }

    /** No string in the cases needs escaping. */
    private fun toJson(value: Any?): String = when (value) {
        is String -> "\"$value\""
        is List<*> -> value.joinToString(",", "[", "]") { toJson(it) }
        is Map<*, *> -> value.entries.joinToString(",", "{", "}") { toJson(it) }
        is Map.Entry<*, *> -> "${toJson(value.key)}:${toJson(value.value)}"
        else -> value.toString()
    }
}

fun main() {
    val driver = Driver()
    for (line in generateSequence(::readlnOrNull)) {
        val words = line.split(" ")
        driver.runCommand(words.first(), words.drop(1))
    }
}
