// Runs the commands of ../support/trackerDriver.ts against the plain Kotlin of the module.
package expo.modules.beacon.core

import java.util.HexFormat

private class Driver {
    private var nowMs = 0L
    private val notifications = mutableListOf<String>()
    private var tracker = createTracker("", "", wasScanning = true)

    fun runCommand(command: String, arguments: List<String>) {
        when (command) {
            "setRegions" -> tracker.replaceRegions(arguments.map(::parseSpec))
            "report" -> Unit
            "fail" -> tracker.reportFailure(arguments[0])
            "hear" -> tracker.recordSightings(arguments.map(::parseBeacon))
            "wait" -> advanceTime(arguments[0].toInt())
            "setBluetooth" -> setBluetooth(arguments[0].toBoolean())
            "restart" -> restartTracker()
            "acknowledge" -> acknowledgeEvents(arguments[0].toInt())
            "expect" -> printObservation()
            "parseRecord" -> printSighting(arguments[0])
            "createPrefix" -> printPrefix(arguments[0])
            else -> error("Unknown command: $command")
        }
    }

    private fun createTracker(regions: String, events: String, wasScanning: Boolean): RegionTracker {
        val clock = TrackerClock({ nowMs }, { nowMs })
        return RegionTracker(deserializeRegions(regions), deserializeEvents(events), wasScanning, clock) {
            notifications.add(it.message)
        }
    }

    private fun advanceTime(secondCount: Int) {
        repeat(secondCount) {
            nowMs += 1000
            tracker.expireSilentRegions()
        }
    }

    private fun setBluetooth(isOn: Boolean) {
        if (isOn) tracker.reportScanStarted() else tracker.reportScanStopped()
    }

    private fun restartTracker() {
        val regions = serializeRegions(tracker.regions)
        tracker = createTracker(regions, serializeEvents(tracker.events), tracker.isScanning)
    }

    private fun acknowledgeEvents(count: Int) {
        tracker.acknowledgeEvents(tracker.events.take(count).map { it.id }.toSet())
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
        val states = tracker.regions.associate { it.spec.id to it.state.value }
        val events = tracker.events.map {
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
            "nextExpiryDelayMs" to tracker.getNextExpiryDelayMs(),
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
